import { join } from 'node:path';

import { Router, static as serveStatic } from 'express';

import { listPickedFiles } from '@dev/node/list-picked-files';

export const SAMPLE_DIRECTORY = join(__dirname, '../samples/music');

/** GET / lists the sample music as PickedFile objects, whose `uri` is a path on this server. */
export function createSampleRouter(): Router {
  return Router()
    .get('/', (request, response) => {
      const files = listPickedFiles(SAMPLE_DIRECTORY, '').map((file) => ({
        ...file,
        uri: encodeURI(`${request.baseUrl}/${file.folder}/${file.name}`),
      }));
      response.json(files);
    })
    .use(serveStatic(SAMPLE_DIRECTORY));
}

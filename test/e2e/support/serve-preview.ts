// Serves the output of `npm run preview:export`, which loads faster than Metro's development bundle.
import { join } from 'node:path';

import express, { static as serveStatic } from 'express';

const root = join(__dirname, '../../../dev/.expo/preview');

express()
  .use(serveStatic(root))
  .use((_request, response) => response.sendFile('index.html', { root }))
  .listen(Number(process.argv[2]), '127.0.0.1');

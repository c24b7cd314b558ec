// Serves what the dev entry needs besides the bundle and the emulators.
import cors from 'cors';
import express from 'express';

import { DEV_SERVER_PORT } from '@dev/dev-server-port';

import { createSampleRouter } from './sample-routes';

const host = process.env.DUSKDIAL_DEV_HOST ?? '127.0.0.1';

express()
  .use(cors({ exposedHeaders: '*' }))
  .use('/samples', createSampleRouter())
  .listen(DEV_SERVER_PORT, host, (error) => {
    if (error) throw error;
    console.log(`Dev server on http://${host}:${DEV_SERVER_PORT}`);
  });

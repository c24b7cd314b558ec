// Serves what the dev entry needs besides the bundle and the emulators.
import cors from 'cors';
import express from 'express';

import { createBackendRouter } from '@dev/backend/backend-routes';
import { DEV_SERVER_PORT } from '@dev/dev-server-port';
import { createStationRouter } from '@dev/stations/station-routes';

import { createApeRouter } from './ape-routes';
import { DEV_HOST } from './listen-host';
import { createSampleRouter } from './sample-routes';

express()
  .use(cors({ exposedHeaders: '*' }))
  .use('/ape', createApeRouter())
  .use('/samples', createSampleRouter())
  .use('/stations', createStationRouter())
  .use(createBackendRouter())
  .listen(DEV_SERVER_PORT, DEV_HOST, (error) => {
    if (error) throw error;
    console.log(`Dev server on http://${DEV_HOST}:${DEV_SERVER_PORT}`);
  });

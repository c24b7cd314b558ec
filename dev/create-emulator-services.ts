import type { BackendServices } from '@/services/backend/backend-services';
import { createBackendServices } from '@/services/backend/create-backend-services';

import { DEV_HOSTNAME } from './dev-host';

const PROJECT_ID = 'demo-duskdial';

export function createEmulatorServices(): BackendServices {
  return createBackendServices({
    apiKey: 'emulator',
    projectId: PROJECT_ID,
    functionsUrl: `http://${DEV_HOSTNAME}:5001/${PROJECT_ID}/us-central1`,
  });
}

import type { BackendConfig } from './backend-config';
import type { BackendServices } from './backend-services';
import { createHttpBackendClient } from './http-backend-client';

/** With no `config`, each service reports that it is not configured. */
export function createBackendServices(config: BackendConfig | null): BackendServices {
  return { backendClient: createHttpBackendClient(config?.functionsUrl ?? null) };
}

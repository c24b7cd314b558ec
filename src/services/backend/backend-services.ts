import type { BackendClient } from './backend-client';

/** The services that depend on where the server is. */
export interface BackendServices {
  backendClient: BackendClient;
}

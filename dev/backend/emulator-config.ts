/** The `demo-` prefix makes the Firebase CLI refuse every service that is not emulated. */
export const DEV_PROJECT_ID = 'demo-duskdial';

export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export function getFunctionsUrl(hostname: string): string {
  return `http://${hostname}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/us-central1`;
}

// `firebase deploy` asks for each value that functions/.env.<project> or Secret Manager lacks.
import { defineSecret, defineString } from 'firebase-functions/params';

const PARAMETERS = {
  STORAGE_BUCKET_URL: defineString('STORAGE_BUCKET_URL', {
    description: 'The https address of a private bucket on an S3-compatible server',
  }),
  STORAGE_REGION: defineString('STORAGE_REGION', { default: 'us-east-1' }),
  STORAGE_ACCESS_KEY_ID: defineString('STORAGE_ACCESS_KEY_ID'),
  STORAGE_SECRET_ACCESS_KEY: defineSecret('STORAGE_SECRET_ACCESS_KEY'),
  APPLICATION_ID: defineString('APPLICATION_ID', {
    description: 'The iOS bundle identifier and Android package name',
    default: 'app.duskdial.player',
  }),
  PREMIUM_PRODUCT_ID: defineString('PREMIUM_PRODUCT_ID', { default: 'premium' }),
  APP_STORE_ENVIRONMENTS: defineString('APP_STORE_ENVIRONMENTS', {
    description: 'Comma-separated. TestFlight and App Review purchases need Sandbox',
    default: 'Production',
  }),
  APP_STORE_ROOT_CERTIFICATE: defineString('APP_STORE_ROOT_CERTIFICATE', {
    description: 'Apple Root CA - G3, as base64 DER',
  }),
  PLAY_STORE_PUBLIC_KEY: defineString('PLAY_STORE_PUBLIC_KEY', {
    description: 'The base64 RSA licence key from the Play Console',
  }),
};

export const SECRETS = [PARAMETERS.STORAGE_SECRET_ACCESS_KEY];

export type Settings = Record<keyof typeof PARAMETERS, string>;

/** The values exist only while a function runs, not while the CLI loads the code to deploy it. */
export function readSettings(): Settings {
  const entries = Object.entries(PARAMETERS).map(([name, parameter]) => [name, parameter.value()]);
  return Object.fromEntries(entries) as Settings;
}

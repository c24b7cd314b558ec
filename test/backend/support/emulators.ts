import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { DEV_PROJECT_ID, getFunctionsUrl } from '@dev/backend/emulator-config';
import { configureAdminSdk, DEV_SERVER_ORIGIN } from '@dev/backend/emulator-environment';
import { DEV_HOST } from '@dev/server/listen-host';
import type { ApiFunctionName, PurchaseSource } from '@functions/api-types';

configureAdminSdk();

export const FUNCTIONS_URL = getFunctionsUrl(DEV_HOST);
export const adminAuth = getAuth(initializeApp({ projectId: DEV_PROJECT_ID }, 'test-support'));

export function sendJson(method: string, url: string, body: unknown, headers = {}) {
  return fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Returns the status and the JSON body, for a refusal too. */
export async function callFunction(user: { idToken: string }, name: ApiFunctionName, body = {}) {
  const headers = { Authorization: `Bearer ${user.idToken}` };
  const response = await sendJson('POST', `${FUNCTIONS_URL}/${name}`, body, headers);
  return { status: response.status, body: await response.json() };
}

/** Returns the JSON body, and throws unless the call succeeds. */
export async function callFunctionOrThrow(
  user: { idToken: string },
  name: ApiFunctionName,
  body = {},
) {
  const response = await callFunction(user, name, body);
  if (response.status !== 200) throw new Error(`${name} failed: ${JSON.stringify(response)}`);
  return response.body;
}

/** Returns a receipt for a new purchase, signed by the dev server. */
export async function createReceipt(source: PurchaseSource, overrides = {}) {
  return (await sendJson('POST', `${DEV_SERVER_ORIGIN}/receipts/${source}`, overrides)).json();
}

/** Limits the user's uploads and downloads, including running ones. Null removes the limit. */
export async function throttleStorage(user: { userId: string }, bytesPerSecond: number | null) {
  const url = `${DEV_SERVER_ORIGIN}/storage-throttles/${user.userId}`;
  const response = await sendJson(bytesPerSecond === null ? 'DELETE' : 'PUT', url, {
    bytesPerSecond,
  });
  if (!response.ok) throw new Error(`bytesPerSecond ${bytesPerSecond} was refused`);
}

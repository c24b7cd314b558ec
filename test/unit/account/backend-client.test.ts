import { text } from 'node:stream/consumers';

import * as z from 'zod';

import { parseBackendConfig } from '@/services/backend/backend-config';
import { createHttpBackendClient } from '@/services/backend/http-backend-client';
import { startHttpServer } from '@test/support/http-server';

const REQUEST = { method: 'GET', functionName: 'echo', responseSchema: z.looseObject({}) };

async function echoRequest(request, response) {
  const { url, headers } = request;
  response.end(JSON.stringify({ url, token: headers.authorization, body: await text(request) }));
}

async function callServer(handleRequest, fields = {}) {
  const client = createHttpBackendClient(await startHttpServer(handleRequest));
  return client.callFunction({ ...REQUEST, ...fields });
}

afterEach(() => jest.useRealTimers());

test('query values stay text', async () => {
  const query = { query: 'R&B #1?', offset: 0, tag: undefined };

  const { url } = await callServer(echoRequest, { query });

  expect(url).toBe('/echo?query=R%26B%20%231%3F&offset=0');
});

test('a POST carries its JSON body with the Bearer token', async () => {
  const response = await callServer(echoRequest, {
    method: 'POST',
    body: { key: 'a' },
    idToken: 'secret',
  });

  expect(response).toMatchObject({ token: 'Bearer secret', body: '{"key":"a"}' });
});

test.each([
  [403, '{"error":"quota"}', { reason: 'refused', status: 403, body: { error: 'quota' } }],
  [502, '<html>Bad gateway</html>', { reason: 'server', status: 502 }],
  [200, '<html>Log in to this network</html>', { reason: 'server' }],
])('status %d with the body %s is a typed error', async (status, body, expectedError) => {
  const call = callServer((_request, response) => response.writeHead(status).end(body));

  await expect(call).rejects.toMatchObject(expectedError);
});

test('a dropped connection is a network failure', async () => {
  await expect(callServer((request) => request.destroy())).rejects.toMatchObject({
    reason: 'network',
  });
});

test('an abort is not reported as a failure of the server', async () => {
  const controller = new AbortController();

  const call = callServer(() => controller.abort(), { signal: controller.signal });

  await expect(call).rejects.toMatchObject({ reason: 'aborted' });
});

test('a call times out after 15 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

  const call = callServer(() => jest.advanceTimersByTime(15_000));

  await expect(call).rejects.toMatchObject({ reason: 'timeout' });
});

test('a client without an address reports that it is not configured', async () => {
  await expect(createHttpBackendClient(null).callFunction(REQUEST)).rejects.toMatchObject({
    reason: 'notConfigured',
  });
});

describe('the settings', () => {
  const settings = { apiKey: 'key', projectId: 'project', functionsUrl: 'https://example.com/' };

  test.each([
    [settings, { ...settings, functionsUrl: 'https://example.com' }],
    [{ apiKey: '', projectId: undefined }, null],
  ])('%j are accepted', (values, expectedConfig) => {
    const logError = jest.fn();

    expect(parseBackendConfig(values, { logError })).toEqual(expectedConfig);
    expect(logError).not.toHaveBeenCalled();
  });

  test.each([
    [{ functionsUrl: 'http://example.com' }, 'EXPO_PUBLIC_FUNCTIONS_URL must be an https address'],
    [{ apiKey: '' }, 'EXPO_PUBLIC_FIREBASE_API_KEY is missing'],
  ])('with %j are refused by name', (changes, expectedMessage) => {
    const logError = jest.fn();

    expect(parseBackendConfig({ ...settings, ...changes }, { logError })).toBeNull();
    expect(logError).toHaveBeenCalledWith(new Error(expectedMessage));
  });
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestContext } from 'node:test';

import { waitUntil } from '@test/native/host/runtime';
import { getEnvironmentVariable } from '@test/native/host/runtime/addon';

import { serveStation } from './station-server';
import { createRunDirectory, createToneFile } from './tone-file';

const PASSWORD = 'test';

/** With no <directory> element, the server announces itself nowhere. It refuses to stay root. */
function createConfig(port: string) {
  const changeOwner = '<changeowner><user>nobody</user><group>nogroup</group></changeowner>';
  return `<icecast>
    <authentication><source-password>${PASSWORD}</source-password></authentication>
    <listen-socket><port>${port}</port><bind-address>127.0.0.1</bind-address></listen-socket>
    <fileserve>0</fileserve>
    <logging><accesslog>-</accesslog><errorlog>-</errorlog><loglevel>4</loglevel></logging>
    <security>${process.getuid!() === 0 ? changeOwner : ''}</security>
  </icecast>`;
}

async function findFreePort(test: TestContext) {
  const server = await serveStation(test, () => {});
  server.close();
  return new URL(server.url).port;
}

/** Runs icecast2 on loopback until `test` ends, with one mount that plays a 1 kHz tone in MP3. */
export async function startIcecast(test: TestContext) {
  const port = await findFreePort(test);
  const configPath = join(createRunDirectory(), 'icecast.xml');
  writeFileSync(configPath, createConfig(port));
  const server = spawn('icecast2', ['-c', configPath]);
  test.after(() => server.kill('SIGKILL'));
  let log = '';
  server.stderr.on('data', (text) => (log += text));
  await once(server, 'spawn');
  await waitUntil(() => log.includes('server started'));

  const encoder = spawn(getEnvironmentVariable('NATIVE_AUDIO_HOST_FFMPEG'), [
    ...['-loglevel', 'error', '-re', '-readrate_initial_burst', '8'],
    ...['-i', createToneFile('tone.mp3', { durationSec: 40 }), '-c', 'copy'],
    ...[
      '-f',
      'mp3',
      '-content_type',
      'audio/mpeg',
      `icecast://source:${PASSWORD}@127.0.0.1:${port}/live`,
    ],
  ]);
  test.after(() => encoder.kill('SIGKILL'));
  await waitUntil(() => log.includes('Source creation complete'));

  return {
    streamUrl: `http://127.0.0.1:${port}/live`,
    async setSongTitle(song: string) {
      const query = new URLSearchParams({
        mount: '/live',
        mode: 'updinfo',
        charset: 'UTF-8',
        song,
      });
      const headers = { Authorization: `Basic ${btoa(`source:${PASSWORD}`)}` };
      const response = await fetch(`http://127.0.0.1:${port}/admin/metadata?${query}`, { headers });
      if (!response.ok)
        throw new Error(`icecast2 refused song "${song}" with status ${response.status}`);
    },
  };
}

// Runs the nginx configuration of docs/server.md. Needs `nginx` and `openssl`.

import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';

import {
  createCoverageRequest,
  createLinkRequest,
  SAMPLE_TERRAIN_DIRECTORY,
} from '../fixtures/requests';
import { spawnServer } from '../fixtures/server-process';
import { waitUntil } from '../test/support/server';

const HOST_NAME = 'radio.example.org';
const CLIENT_COUNT = 8;
const REQUESTS_PER_CLIENT = 20;

const directory = mkdtempSync(join(tmpdir(), 'ridgelink-nginx-'));
const socketPath = join(directory, 'nginx.sock');
const certificatePath = join(directory, `${HOST_NAME}.pem`);

function writeCertificate() {
  const options = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=${HOST_NAME}`;
  const keyPath = join(directory, `${HOST_NAME}.key`);
  execFileSync(
    'openssl',
    [...options.split(' '), '-out', certificatePath, '-keyout', keyPath],
    { stdio: 'pipe' }
  );
}

/** The documented example, with only its addresses and paths replaced. */
function writeConfiguration(replicas) {
  const page = readFileSync(
    new URL('../../docs/server.md', import.meta.url),
    'utf8'
  );
  const example = /```nginx\n(.*?)```/s
    .exec(page)[1]
    .replace('127.0.0.1:8787', new URL(replicas[0].url).host)
    .replace('127.0.0.1:8788', new URL(replicas[1].url).host)
    .replace('listen 443', `listen unix:${socketPath}`)
    .replaceAll('/etc/ssl', directory);
  const temporaryPaths = [
    'client_body',
    'proxy',
    'fastcgi',
    'uwsgi',
    'scgi',
  ].map((name) => `${name}_temp_path ${name};`);
  writeFileSync(
    join(directory, 'nginx.conf'),
    `daemon off; pid nginx.pid; user ${userInfo().username}; events {}
     http { access_log off; ${temporaryPaths.join(' ')} ${example} }`
  );
}

/** A POST if there is a `body`. Rejects unless the response is complete, valid JSON. */
async function sendRequest(path, body) {
  const clientRequest = request({
    socketPath,
    servername: HOST_NAME,
    ca: readFileSync(certificatePath),
    path: `/ridgelink${path}`,
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', 'accept-encoding': 'gzip' },
  }).end(JSON.stringify(body));
  const [response] = await once(clientRequest, 'response');
  const bytes = await buffer(response);
  const isCompressed = response.headers['content-encoding'] === 'gzip';
  return {
    status: response.statusCode,
    body: JSON.parse(isCompressed ? gunzipSync(bytes) : bytes),
  };
}

const replicas = await Promise.all(
  [0, 1].map(() =>
    spawnServer({
      TERRAIN_DIRECTORY: SAMPLE_TERRAIN_DIRECTORY,
      WORKER_COUNT: '1',
      COVERAGE_GRID_SIZE: '24',
    })
  )
);
writeCertificate();
writeConfiguration(replicas);
const nginx = spawn('nginx', [
  '-p',
  directory,
  '-c',
  'nginx.conf',
  '-e',
  'error.log',
]);
const nginxClosed = once(nginx, 'close');

after(async () => {
  nginx.kill();
  await Promise.allSettled([
    nginxClosed,
    ...replicas.map((replica) => replica.stop()),
  ]);
  rmSync(directory, { recursive: true });
});

describe('two replicas behind nginx', () => {
  it('fail no request when one is killed under load', async () => {
    await waitUntil(() => sendRequest('/version').catch(() => false));
    const statuses = [];
    async function runClient() {
      for (let index = 0; index < REQUESTS_PER_CLIENT; index++) {
        const { status } = await (index % 2
          ? sendRequest('/coverage', createCoverageRequest())
          : sendRequest(
              '/link',
              createLinkRequest({ lat: 37.5, lon: -105.1 })
            ));
        statuses.push(status);
        if (statuses.length === 5 * CLIENT_COUNT)
          replicas[0].child.kill('SIGKILL');
      }
    }
    await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));

    assert.deepEqual(
      statuses,
      Array(CLIENT_COUNT * REQUESTS_PER_CLIENT).fill(200)
    );
    // Shows that the kill did interrupt requests.
    assert.match(
      readFileSync(join(directory, 'error.log'), 'utf8'),
      /while reading response header from upstream/
    );
  });
});

import assert from 'node:assert/strict';
import { dirname } from 'node:path';
import { describe, it } from 'node:test';

import { SAMPLE_TERRAIN_DIRECTORY } from '../../fixtures/requests';
import { readConfig } from '../../src/config';

const readVariables = (variables) =>
  readConfig({ TERRAIN_DIRECTORY: SAMPLE_TERRAIN_DIRECTORY, ...variables });

describe('readConfig', () => {
  it('listens on loopback port 8787 by default', () => {
    const { host, port } = readVariables({});
    assert.deepEqual([host, port], ['127.0.0.1', 8787]);
  });

  it('has no download source by default', () => {
    assert.equal(readVariables({}).terrainUrlTemplate, undefined);
  });

  it('takes an empty variable as unset', () => {
    assert.equal(readVariables({ PORT: '' }).port, 8787);
  });

  it('resolves TERRAIN_DIRECTORY from where npm was called', () => {
    const variables = {
      INIT_CWD: dirname(SAMPLE_TERRAIN_DIRECTORY),
      TERRAIN_DIRECTORY: 'terrain',
    };
    assert.equal(
      readVariables(variables).terrainDirectory,
      SAMPLE_TERRAIN_DIRECTORY
    );
  });

  const invalidVariables = [
    ['PORT', '65536'],
    ['WORKER_COUNT', '1.5'],
    ['COVERAGE_GRID_SIZE', '501'],
    ['TERRAIN_CACHE_MB', '2GB'],
    ['MAX_PENDING_SWEEPS', '0'],
    ['LOG_LEVEL', 'verbose'],
    ['TERRAIN_DIRECTORY', ''],
    ['TERRAIN_DIRECTORY', 'no/such/directory'],
    ['TERRAIN_DIRECTORY', 'package.json/terrain'],
    ['TERRAIN_URL_TEMPLATE', 'http://127.0.0.1/N37W106.hgt'],
    ['TERRAIN_URL_TEMPLATE', 'http://127.0.0.1/{tile}.png'],
    ['TERRAIN_URL_TEMPLATE', 'http://127.0.0.1/{zoom}/{tile}.hgt'],
    ['TERRAIN_URL_TEMPLATE', 'tiles/{tile}.hgt'],
  ];
  for (const [name, value] of invalidVariables) {
    it(`rejects ${name}=${value} by name`, () => {
      assert.throws(() => readVariables({ [name]: value }), {
        name: 'ConfigError',
        message: new RegExp(`^${name} `),
      });
    });
  }
});

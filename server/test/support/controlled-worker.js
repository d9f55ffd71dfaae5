// The real worker, with faults that a request selects through its transmit power.

import { once } from 'node:events';
import { BroadcastChannel } from 'node:worker_threads';

import { computeCells as computeRealCells } from '../../src/workers/entry.js';

export {
  confirmReady,
  decodeTile,
  serializeCells,
  serializeOutline,
} from '../../src/workers/entry.js';

const CRASH_POWER_DBM = 13;
const PAUSE_POWER_DBM = 14;

export async function computeCells(task) {
  const { powerDbm } = task.request.transmitter;
  if (powerDbm === CRASH_POWER_DBM) process.exit(1);
  if (powerDbm === PAUSE_POWER_DBM) {
    const channel = new BroadcastChannel('worker-control');
    channel.postMessage('paused');
    while ((await once(channel, 'message'))[0].data !== 'resume');
    channel.close();
  }
  return computeRealCells(task);
}

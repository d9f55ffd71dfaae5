// The real worker, with faults that a request selects through its transmit power.

import { once } from 'node:events';
import { BroadcastChannel } from 'node:worker_threads';

import runRealTask from '../../src/workers/entry.js';

const CRASH_POWER_DBM = 13;
const PAUSE_POWER_DBM = 14;

export default async function runTask(task) {
  const powerDbm =
    task.name === 'computeSector' && task.input.request.transmitter.powerDbm;
  if (powerDbm === CRASH_POWER_DBM) process.exit(1);
  if (powerDbm === PAUSE_POWER_DBM) {
    const channel = new BroadcastChannel('worker-control');
    channel.postMessage('paused');
    while ((await once(channel, 'message'))[0].data !== 'resume');
    channel.close();
  }
  return runRealTask(task);
}

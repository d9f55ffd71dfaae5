import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/**
 * A `fetch` over real HTTP that tests can wait on and interrupt. It uses no global timer, so it
 * also works under Jest's fake timers.
 */
export function createLoopbackTransport() {
  const pendingTransfers = new Set();
  const heldResponses = [];
  let holdOptions = null;
  let isReachable = true;

  async function transferResponse(url, init) {
    if (!isReachable) throw new TypeError('Network request failed');
    if (new URL(url).hostname !== '127.0.0.1')
      throw new Error(`url ${url} is not a loopback address`);
    const response = await globalThis.nodeFetch(url, init);
    const text = await response.text();
    return { status: response.status, text: async () => text };
  }

  function waitForRelease(signal, { ignoresAbort }) {
    return new Promise((resolve, reject) => {
      heldResponses.push(resolve);
      // Like expo/fetch, it rejects an abort with a plain Error.
      if (!ignoresAbort)
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  }

  async function fetchResource(url, init) {
    const options = holdOptions;
    const transfer = transferResponse(url, init);
    pendingTransfers.add(transfer);
    const response = await transfer.finally(() =>
      pendingTransfers.delete(transfer)
    );
    if (options) await waitForRelease(init.signal, options);
    return response;
  }

  return {
    fetch: jest.fn(fetchResource),

    /** Resolves when each request, and each request that it caused, has been handled or is held. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled(pendingTransfers);
        await yieldToEventLoop();
      } while (pendingTransfers.size > 0);
    },

    /** Later requests reach the server, but their responses wait for `releaseResponses`. */
    holdResponses({ ignoresAbort = false } = {}) {
      holdOptions = { ignoresAbort };
    },

    /** Later responses pass. Those already held stay held. */
    stopHolding() {
      holdOptions = null;
    },

    releaseResponses() {
      holdOptions = null;
      heldResponses.splice(0).forEach((release) => release());
    },

    setReachable(value) {
      isReachable = value;
    },
  };
}

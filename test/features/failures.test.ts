import { isRetryable } from '@/core/errors/failure';
import { translateMessage } from '@/core/i18n/translate';
import { computeCoveredAreaM2 } from '@/features/coverage/domain/coverage-grid';

import { createLinkResponse } from '../support/link-fixtures';
import { MESA, SUMMIT, VALLEY } from '../support/project-fixtures';
import { startStores } from '../support/store-harness';

const NOT_JSON_TEXT = /cut off, or this is not a propagation server/;

function createCoverageBody(changes) {
  return JSON.stringify({
    id: 'sweep',
    rangeRingM: 24_140,
    gridCells: [{ ...SUMMIT, rxDbm: -80 }],
    outline: { type: 'MultiPolygon', coordinates: [] },
    ...changes,
  });
}

describe.each([
  {
    path: '/link',
    timeoutMs: 20_000,
    requiredField: 'rxDbm',
    validBody: JSON.stringify(createLinkResponse()),
    sendFirstRequest: (app) => app.placeReceiver(MESA),
    sendRequest: (app) => app.placeReceiver(VALLEY),
    getResult: (app) => app.getLink().result,
    // The link sheet shows a failed response, so there is no toast for it.
    getReport: (app) => {
      const { failure } = app.getLink().request;
      return {
        text: translateMessage(failure.message),
        canRetry: isRetryable(failure),
      };
    },
  },
  {
    path: '/coverage',
    timeoutMs: 60_000,
    requiredField: 'outline',
    validBody: createCoverageBody(),
    sendFirstRequest: (app) => app.computeCoverage(),
    sendRequest: (app) => app.computeCoverage(),
    getResult: (app) => app.getCoverageResult(),
    getReport: ({ toasts: [toast] }) => ({
      text: toast.text,
      canRetry: toast.action !== undefined,
    }),
  },
])(
  '$path',
  ({
    path,
    timeoutMs,
    requiredField,
    validBody,
    sendFirstRequest,
    sendRequest,
    getResult,
    getReport,
  }) => {
    const FAILURES = [
      [
        'a 4xx',
        { error: { status: 422, message: 'No terrain here.' } },
        /^No terrain here\.$/,
      ],
      [
        'a 4xx without a message',
        { error: { status: 404 }, rawBody: '<html>' },
        /HTTP 404/,
      ],
      [
        'a 5xx',
        { error: { status: 503, message: 'Stack trace' } },
        /^Server error, try again$/,
      ],
      [
        'HTML',
        { rawBody: '<!doctype html><h1>Sign in to Wi-Fi</h1>' },
        NOT_JSON_TEXT,
      ],
      ['truncated JSON', { rawBody: validBody.slice(0, -20) }, NOT_JSON_TEXT],
      ['an empty body', { rawBody: '' }, NOT_JSON_TEXT],
      ['JSON null', { rawBody: 'null' }, NOT_JSON_TEXT],
      [
        'a missing field',
        {
          rawBody: JSON.stringify({
            ...JSON.parse(validBody),
            [requiredField]: undefined,
          }),
        },
        new RegExp(`no valid “${requiredField}”`),
      ],
    ];

    it.each(FAILURES)('explains %s', async (_, behavior, expectedText) => {
      const app = await startStores();
      app.server.setBehavior(behavior);

      await sendRequest(app);

      expect(getReport(app).text).toMatch(expectedText);
    });

    it.each(FAILURES)(
      'keeps the existing result after %s',
      async (_, behavior) => {
        const app = await startStores();
        await sendFirstRequest(app);
        const result = getResult(app);
        app.server.setBehavior(behavior);

        await sendRequest(app);

        expect(result).not.toBeNull();
        expect(getResult(app)).toBe(result);
      }
    );

    it.each([
      [422, false],
      [429, true],
      [500, true],
    ])('after status %d, Retry is offered: %s', async (status, canRetry) => {
      const app = await startStores();
      app.server.setBehavior({ error: { status, message: 'Refused' } });

      await sendRequest(app);

      expect(getReport(app).canRetry).toBe(canRetry);
    });

    it(`times out after exactly ${timeoutMs} ms`, async () => {
      const app = await startStores();
      app.transport.holdResponses();
      await sendRequest(app);

      await app.advanceTime(timeoutMs - 1);
      expect(app.toasts).toEqual([]);
      await app.advanceTime(1);

      expect(app.toasts[0].text).toBe(
        `The server did not answer within ${timeoutMs / 1000} seconds.`
      );
    });

    it('leaves the server available after a timeout', async () => {
      const app = await startStores();
      app.transport.holdResponses();
      await sendRequest(app);

      await app.advanceTime(timeoutMs);

      expect(app.getAvailability()).toBe('available');
    });

    it('sends the same request on Retry after a timeout', async () => {
      const app = await startStores();
      app.transport.holdResponses();
      await sendRequest(app);
      await app.advanceTime(timeoutMs);
      app.transport.stopHolding();

      await app.runToastAction();

      const [firstBody, secondBody] = app.server.listBodies(path);
      expect(secondBody).toEqual(firstBody);
      expect(getResult(app)).not.toBeNull();
    });

    it('marks the server unreachable after a network failure', async () => {
      const app = await startStores();
      app.transport.setReachable(false);

      await sendRequest(app);

      expect(app.getAvailability()).toBe('unreachable');
      expect(app.toasts.at(-1).text).toBe(
        'Server unreachable — nothing can be computed'
      );
    });

    it('computes on Retry once the server is back', async () => {
      const app = await startStores();
      app.transport.setReachable(false);
      await sendRequest(app);
      app.transport.setReachable(true);

      await app.runToastAction();

      expect(getResult(app)).not.toBeNull();
    });
  }
);

describe('an unusual sweep', () => {
  async function computeWithBody(changes) {
    const app = await startStores();
    app.server.setBehavior({ omittedCapabilities: ['raster'] });
    await app.stores.connection.getState().probeServer();
    app.server.setBehavior({ rawBody: createCoverageBody(changes) });
    await app.computeCoverage();
    return app;
  }

  it('is refused above 250,000 cells', async () => {
    const app = await computeWithBody({
      gridCells: Array(250_001).fill({ lat: 0, lon: 0, rxDbm: 0 }),
    });

    expect(app.toasts[0].text).toMatch(/more than 250,000 cells/);
    expect(app.getCoverage().progress).toBeNull();
    expect(app.getCoverageResult()).toBeNull();
  });

  it('is refused when a cell has no power', async () => {
    const app = await computeWithBody({ gridCells: [SUMMIT] });

    expect(app.toasts[0].text).toMatch(/no valid “gridCells”/);
  });

  it.each([
    ['no cells', { gridCells: [] }],
    [
      'cells only outside the ring',
      { gridCells: [{ lat: 0, lon: 0, rxDbm: -80 }] },
    ],
  ])('covers nothing with %s', async (_, changes) => {
    const app = await computeWithBody(changes);

    expect(computeCoveredAreaM2(app.getCoverageResult().grid, -110)).toBe(0);
  });

  it.each([
    ['a ring larger than the earth', { rangeRingM: 1e12 }],
    ['a microscopic ring', { rangeRingM: 1e-12 }],
    ['a microscopic cell size', { cellSizeDeg: { lat: 1e-12, lon: 1e-12 } }],
  ])('finishes with %s', async (_, changes) => {
    const app = await computeWithBody(changes);

    expect(app.getCoverage().progress).toBeNull();
  });
});

describe('a failed write to storage', () => {
  async function failWrite() {
    const app = await startStores();
    app.services.storage.setString.mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await app.moveTransmitter(MESA);
    return app;
  }

  it('is shown', async () => {
    const app = await failWrite();

    expect(app.toasts[0].text).toMatch(/could not be saved/);
  });

  it('keeps the value in memory', async () => {
    const app = await failWrite();

    expect(app.getTransmitter().position).toEqual(MESA);
  });

  it('is repeated on Retry', async () => {
    const app = await failWrite();

    await app.runToastAction();

    expect(app.readStoredTransmitter().position).toEqual(MESA);
  });
});

import { act } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import {
  finishLoadingStyle,
  getNativeMap,
  getStyle,
  layOutMap,
  renderMap,
} from './support/mapbox-harness';

const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  layOutMap();
}

function isStyleBlank() {
  return Object.keys(getStyle().sources).length === 0;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  global.fetch = jest.fn().mockRejectedValue(new Error('Network failure'));
});
afterEach(() => jest.useRealTimers());

describe('initialisation', () => {
  it('sets the token of the build', async () => {
    await renderMap({ accessToken: 'pk.build' });

    expect(setAccessToken).toHaveBeenCalledWith('pk.build');
  });

  it.each(['', '  ', null])(
    'sets a placeholder for the token %p',
    async (accessToken) => {
      await renderMap({ accessToken });

      expect(setAccessToken).toHaveBeenCalledWith(
        expect.stringMatching(/^pk\../)
      );
    }
  );

  it('turns telemetry off', async () => {
    await renderMap();

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('makes no other native call until the token is set', async () => {
    setAccessToken.mockReturnValueOnce(new Promise(() => {}));

    await renderMap();

    expect(setTelemetryEnabled).not.toHaveBeenCalled();
    expect(getNativeMap()).toBeUndefined();
  });

  it('never starts the location service', async () => {
    await renderMap();
    await finishLoadingStyle();

    expect(NativeModules.RNMBXLocationModule.start).not.toHaveBeenCalled();
  });
});

describe('style', () => {
  it('becomes a globe only after the style has loaded', async () => {
    await renderMap({ projection: 'globe' });
    expect(getNativeMap().props.projection).toBe('mercator');

    await finishLoadingStyle();

    expect(getNativeMap().props.projection).toBe('globe');
  });

  it('mounts a new map for another colour scheme', async () => {
    const { setProps } = await renderMap();
    const lightMap = getNativeMap();
    const lightStyle = getStyle();

    setProps({ colorScheme: 'dark' });
    layOutMap();

    expect(lightMap).not.toBeOnTheScreen();
    expect(getStyle()).not.toEqual(lightStyle);
  });
});

describe('fallback', () => {
  it('keeps a style that loads in time', async () => {
    await renderMap();
    await finishLoadingStyle();

    await advanceTime(60_000);

    expect(isStyleBlank()).toBe(false);
  });

  it('shows the background colour when the style times out', async () => {
    await renderMap({ backgroundColor: '#123456' });

    await advanceTime(5000);

    expect(isStyleBlank()).toBe(true);
    expect(getStyle().layers[0].paint['background-color']).toBe('#123456');
  });

  it('starts blank and sends no probe without a token', async () => {
    await renderMap({ accessToken: '' });
    expect(isStyleBlank()).toBe(true);

    await advanceTime(60_000);

    expect(fetch).not.toHaveBeenCalled();
  });

  it('stays blank while Mapbox refuses the token', async () => {
    fetch.mockResolvedValue({ ok: false });
    await renderMap();
    await advanceTime(5000);

    await advanceTime(15_000);

    expect(isStyleBlank()).toBe(true);
  });

  it('returns to the relief style once Mapbox answers', async () => {
    await renderMap();
    await advanceTime(5000);
    await advanceTime(15_000);
    fetch.mockResolvedValue({ ok: true });

    await advanceTime(15_000);

    expect(isStyleBlank()).toBe(false);
  });

  it('allows the second attempt more time than the first', async () => {
    fetch.mockResolvedValue({ ok: true });
    await renderMap();
    await advanceTime(5000);
    await advanceTime(15_000);

    await advanceTime(9000);

    expect(isStyleBlank()).toBe(false);
  });
});

import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app-harness';
import { createRadio, MESA, SUMMIT } from '../support/preferences-fixtures';
import {
  dragTransmitter,
  getButton,
  getToast,
  pressButton,
  pressElement,
  pressToastAction,
} from '../support/user-actions';

describe('comparisons', () => {
  const getRows = () => screen.queryAllByTestId('comparison-row');

  /** Computes and keeps `count` sweeps. */
  async function launchWithComparisons(count, options) {
    const app = await launchApp(options);
    await pressButton('Compute coverage');
    await pressElement(screen.getByTestId('legend-scale'));
    await pressButton('Keep to compare');
    for (let keptCount = 1; keptCount < count; keptCount++) {
      await pressButton('Compute coverage');
      await pressButton('Keep to compare');
    }
    return app;
  }

  it('stay on the map, labelled, while the next site is computed', async () => {
    const { map } = await launchWithComparisons(1);
    const outline = map.getFeatures('outline');
    map.getPositionAt.mockResolvedValue(MESA);

    await dragTransmitter(30, 30);
    await pressButton('Compute coverage');

    expect(map.getFeatures('comparison-1')).toEqual(outline);
    expect(map.getMarkerPosition('comparison-1')).toEqual(SUMMIT);
  });

  it('are listed with the site’s name and covered area', async () => {
    await launchWithComparisons(1, {
      sites: [{ name: 'Summit', position: SUMMIT, radio: createRadio() }],
    });

    expect(getRows()[0]).toHaveTextContent(/^Summit\d{3} mi²450/);
  });

  it('take one sweep only once', async () => {
    await launchWithComparisons(1);

    expect(getButton('Keep to compare')).toBeDisabled();
  });

  it('are limited to three', async () => {
    await launchWithComparisons(4);

    expect(getRows()).toHaveLength(3);
    expect(getToast()).toHaveTextContent(/Up to three/);
  });

  it('leave the map when removed', async () => {
    const { map } = await launchWithComparisons(1);

    await pressButton('Remove Site 1');

    expect(map.getFeatures('comparison-1')).toEqual([]);
  });

  it('return in their own colour on Undo', async () => {
    const { map } = await launchWithComparisons(2);
    await pressButton('Remove Site 1');
    await pressButton('Remove Site 2');

    await pressToastAction('Undo');

    expect(map.getFeatures('comparison-2')).toHaveLength(1);
  });

  it('are not duplicated by Undo after the sweep is kept again', async () => {
    await launchWithComparisons(1);
    await pressButton('Remove Site 1');
    await pressButton('Keep to compare');

    await pressToastAction('Undo');

    expect(getRows()).toHaveLength(1);
  });

  it('report the limit when Undo finds no free slot', async () => {
    await launchWithComparisons(3);
    await pressButton('Compute coverage');
    await pressButton('Remove Site 1');
    await pressButton('Keep to compare');

    await pressToastAction('Undo');

    expect(getToast()).toHaveTextContent(/Up to three/);
  });

  it('stay through Clear', async () => {
    await launchWithComparisons(1);

    await pressButton('Clear');

    expect(getRows()).toHaveLength(1);
  });

  it('return the transmitter to their site when pressed', async () => {
    const { readStored } = await launchWithComparisons(1);
    await pressButton('Clear');

    await pressButton(/^Site 1/);

    expect(readStored().transmitterPosition).toEqual(SUMMIT);
  });
});

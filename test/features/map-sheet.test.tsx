import { fireEvent, screen } from '@testing-library/react-native';

import { lightPalette } from '@/core/theme/palettes';

import { launchApp, relaunchApp, runUntilIdle } from '../support/app-harness';
import { launchWithCoverage, listBands } from '../support/coverage-actions';
import { pressButton, pressRadioOption } from '../support/user-actions';

describe('the map sheet', () => {
  it('keeps satellite imagery and 3-D terrain after a relaunch', async () => {
    const { map } = await launchApp();
    await pressButton('Map options');

    await pressRadioOption('Satellite');
    await runUntilIdle(() =>
      fireEvent(screen.getByRole('switch'), 'valueChange', true)
    );
    await relaunchApp();

    expect(map.getProps()).toMatchObject({
      baseMap: 'satellite',
      isTilted: true,
    });
  });

  it('draws marginal and closing ground in the verdicts’ colours, also from absolute mode', async () => {
    const { map } = await launchWithCoverage({
      settings: { heatMode: 'absolute' },
    });
    await pressButton('Map options');

    await pressRadioOption('Verdict');

    expect(listBands(map)).toEqual([0, 1]);
    expect(map.getLayer('heat-fill').color.slice(2, 6)).toEqual([
      0,
      lightPalette.marginal,
      1,
      lightPalette.closes,
    ]);
  });

  it('gives the map and the legend the same opacity', async () => {
    const { map } = await launchWithCoverage();
    await pressButton('Map options');

    await runUntilIdle(() =>
      fireEvent(screen.getByLabelText('Opacity'), 'valueChange', 0.30000001)
    );
    await pressButton('Close');

    expect(map.getLayer('heat-fill').opacity).toBe(0.3);
    expect(screen.getAllByTestId('heat-band')[0]).toHaveStyle({ opacity: 0.3 });
  });

  it('fills the outline when the heat map is invisible', async () => {
    const { map } = await launchWithCoverage({ settings: { heatOpacity: 0 } });

    expect(map.getFeatures('area')).toHaveLength(1);
  });
});

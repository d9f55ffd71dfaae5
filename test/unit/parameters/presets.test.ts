import { suggestModel } from '@/features/parameters/domain/model-band';
import {
  applyPreset,
  findMatchingPreset,
  PRESET_IDS,
} from '@/features/parameters/domain/presets';
import { RADIO_PRESETS } from '@/features/parameters/domain/radio-presets';
import { getActiveSetup } from '@/features/project/domain/project';
import { getSiteParameters } from '@/features/project/domain/site-parameters';

import { createTestProject } from '../../support/project-fixtures';

function createValues(changes) {
  const project = createTestProject(changes);
  return getSiteParameters(project, getActiveSetup(project));
}

const listSurroundings = ({ station, mobile }) => [
  station.surroundings,
  mobile.surroundings,
];

it.each(PRESET_IDS)('%s is recognised after it is applied', (presetId) => {
  expect(findMatchingPreset(applyPreset(createValues(), presetId))).toBe(
    presetId
  );
});

it('a preset does not change the heights, surroundings, range or model', () => {
  const transmitter = { heightM: 36, surroundings: 'dense' };
  const propagation = { model: 'deygout' };
  const values = createValues({ transmitter, propagation, rangeM: 64_000 });

  expect(applyPreset(values, 'gmrs')).toMatchObject({
    station: transmitter,
    propagation,
    rangeM: 64_000,
  });
});

it('the point-to-point preset has open surroundings', () => {
  expect(listSurroundings(applyPreset(createValues(), 'pointToPoint'))).toEqual(
    ['open', 'open']
  );
});

it('the next preset after point-to-point has mixed surroundings again', () => {
  const values = applyPreset(createValues(), 'pointToPoint');

  expect(listSurroundings(applyPreset(values, 'gmrs'))).toEqual([
    'mixed',
    'mixed',
  ]);
});

it.each([
  ['shortTurbo', 500, 7],
  ['shortFast', 250, 7],
  ['shortSlow', 250, 8],
  ['mediumFast', 250, 9],
  ['mediumSlow', 250, 10],
  ['longFast', 250, 11],
  ['longModerate', 125, 11],
  ['longSlow', 125, 12],
])(
  'Meshtastic %s is within 1 dB of the LoRa limit at %d kHz and SF%d',
  (id, bandwidthKHz, spreadingFactor) => {
    // Thermal noise, a 6 dB noise figure, and the demodulator's SNR limit.
    const expectedDbm =
      -174 +
      10 * Math.log10(bandwidthKHz * 1000) +
      6 -
      2.5 * (spreadingFactor - 4);

    expect(
      Math.abs(RADIO_PRESETS[id].sensitivityDbm - expectedDbm)
    ).toBeLessThan(1);
  }
);

it.each([
  [10, undefined],
  [27, 'itm'],
  [1800, 'p1812'],
  [11_000, 'p530'],
])('the model suggested at %d MHz is %s', (freqMHz, expected) => {
  expect(suggestModel(freqMHz)).toBe(expected);
});

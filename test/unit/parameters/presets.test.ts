import {
  buildParameterValues,
  getFieldText,
  setFieldText,
  setPowerUnit,
} from '@/features/parameters/domain/draft';
import {
  applyPreset,
  findMatchingPreset,
  PRESET_IDS,
} from '@/features/parameters/domain/presets';

import { openDraft } from './open-draft';

describe('presets', () => {
  it.each(PRESET_IDS)('%s is recognised in another power unit', (presetId) => {
    const draft = setPowerUnit(applyPreset(openDraft(), presetId), 'dBm');

    expect(findMatchingPreset(draft)).toBe(presetId);
  });

  it('does not change the heights, range or model', () => {
    const site = {
      transmitter: { heightM: 36 },
      rangeM: 64_000,
      receiver: { heightM: 6 },
      propagation: { model: 'deygout' },
    };

    expect(
      buildParameterValues(applyPreset(openDraft(site), 'gmrs')).parameters
    ).toMatchObject({
      station: site.transmitter,
      rangeM: site.rangeM,
      mobile: site.receiver,
      propagation: site.propagation,
    });
  });

  it('replaces invalid text', () => {
    const draft = applyPreset(
      setFieldText(openDraft(), 'freqMHz', 'x'),
      'lora915'
    );

    expect(getFieldText(draft, 'freqMHz')).toBe('915');
  });
});

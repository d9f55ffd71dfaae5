import { t } from '@/core/i18n/translate';
import { formatTrimmed } from '@/core/units/format-number';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';

import { createHeatScale, HEAT_BAND_COUNT } from '../domain/heat-scale';

export interface BandLevels {
  /** The lower edge of each band, lowest first. */
  readonly levels: readonly number[];
  readonly unit: string;
}

/** The heat bands as users read them: in dB of margin, or in dBm. */
export function listBandLevels(
  heatMode: AppSettings['heatMode'],
  sensitivityDbm: number
): BandLevels {
  const { floorDbm, bandWidthDb } = createHeatScale(heatMode, sensitivityDbm);
  const firstLevel = heatMode === 'margin' ? 0 : floorDbm;
  return {
    levels: Array.from(
      { length: HEAT_BAND_COUNT },
      (_, band) => firstLevel + band * bandWidthDb
    ),
    unit: heatMode === 'margin' ? 'dB' : 'dBm',
  };
}

export function describeHeatScale(
  heatMode: AppSettings['heatMode'],
  sensitivityDbm: number
): string {
  return heatMode === 'margin'
    ? t('legendMargin', { sensitivity: formatTrimmed(sensitivityDbm, 2) })
    : t('legendAbsolute');
}

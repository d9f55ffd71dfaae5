import { t } from '@/core/i18n/translate';
import { formatTrimmed } from '@/core/units/format-number';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';

import {
  createHeatScale,
  listBandEdges,
  MARGIN_SCALE,
} from '../domain/heat-scale';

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
  return heatMode === 'margin'
    ? { levels: listBandEdges(MARGIN_SCALE), unit: 'dB' }
    : {
        levels: listBandEdges(createHeatScale(heatMode, sensitivityDbm)),
        unit: 'dBm',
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

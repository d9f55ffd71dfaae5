import { t } from '@/core/i18n/translate';
import { formatTrimmed } from '@/core/units/format-number';
import {
  getFixedAzimuthDeg,
  type StationAntenna,
} from '@/features/project/domain/antenna';

/** The kind, and the azimuth if it is fixed: `Sector · 135°`. */
export function describeAntenna(antenna: StationAntenna | null): string {
  const kind = t(`antennaKind.${antenna?.kind ?? 'uniform'}`);
  const azimuthDeg = getFixedAzimuthDeg(antenna);
  return azimuthDeg === null
    ? kind
    : `${kind} · ${formatTrimmed(azimuthDeg, 1)}°`;
}

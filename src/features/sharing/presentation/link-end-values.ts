import { t } from '@/core/i18n/translate';
import { formatNumber, formatTrimmed } from '@/core/units/format-number';
import { formatAntennaHeight } from '@/core/units/length';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';
import { computeAiming } from '@/features/link/domain/aiming';
import type { LinkResult } from '@/features/link/domain/link-result';
import type { LinkEnd } from '@/features/link/domain/path-analysis';
import {
  type LabelledValue,
  listAimingValues,
} from '@/features/link/presentation/link-texts';
import { describeAntenna } from '@/features/parameters/presentation/antenna-texts';
import type { Station } from '@/features/project/domain/parameters';

import { computeDeclinationDeg } from '../domain/declination';
import { formatFigure, formatPower } from './export-texts';

/** Where one end stands, how to aim it, and its equipment. */
export function listEndValues(
  result: LinkResult,
  end: LinkEnd,
  { lengthSystem, powerUnit }: AppSettings,
  time: Date
): LabelledValue[] {
  const station = result.plan[end];
  const enteredHeight = {
    label: t('field.heightM'),
    value: formatAntennaHeight(station, lengthSystem),
  };
  const aimingValues = listAimingValues(result, end, lengthSystem).flatMap(
    (value) => {
      if (value.label === t('bearing'))
        return [value, describeMagneticBearing(result, end, time)];
      if (value.label !== t('antennaHeight')) return value;
      return station.heightRef === 'AMSL'
        ? [enteredHeight, value]
        : { ...value, value: enteredHeight.value };
    }
  );
  return [
    ...aimingValues,
    { label: t('reportAntenna'), value: formatAntenna(station) },
    { label: t('field.gainDbi'), value: formatFigure(station.gainDbi, 'dBi') },
    { label: t('field.powerDbm'), value: formatPower(station, powerUnit) },
    {
      label: t('field.surroundings'),
      value: t(`surroundingsOption.${station.surroundings}`),
    },
  ];
}

function formatAntenna({ antenna }: Station): string {
  const description = describeAntenna(antenna);
  if (!antenna?.downtiltDeg) return description;
  const degrees = formatTrimmed(Math.abs(antenna.downtiltDeg), 1);
  const tilt = t(antenna.downtiltDeg > 0 ? 'tiltDown' : 'tiltUp', { degrees });
  return `${description} · ${tilt}`;
}

function describeMagneticBearing(
  result: LinkResult,
  end: LinkEnd,
  time: Date
): LabelledValue {
  const { position, groundElevationM, bearingDeg } = computeAiming(result, end);
  const declinationDeg = computeDeclinationDeg(
    position,
    groundElevationM,
    time
  );
  const label = t('reportCompass');
  if (declinationDeg === null) return { label, value: t('reportNoCompass') };

  const tenthCount =
    Math.round((bearingDeg - declinationDeg + 360) * 10) % 3600;
  return {
    label,
    value: t(declinationDeg < 0 ? 'reportMagneticWest' : 'reportMagneticEast', {
      degrees: formatNumber(tenthCount / 10, 1),
      declination: formatNumber(Math.abs(declinationDeg), 1),
    }),
  };
}

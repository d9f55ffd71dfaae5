import { roundToDecimals } from '@ridgelink/protocol';

import { t, translateMessage } from '@/core/i18n/translate';
import {
  formatNumber,
  formatPosition,
  formatSigned,
} from '@/core/units/format-number';
import {
  formatAntennaHeight,
  formatDistance,
  formatHeight,
  type LengthSystem,
} from '@/core/units/length';
import { formatQuantity, type Quantity } from '@/core/units/quantity';
import { getSiteLabel } from '@/features/project/presentation/site-texts';

import { computeAiming } from '../domain/aiming';
import { type BudgetRow, roundLevels } from '../domain/budget-rows';
import type { LinkResult } from '../domain/link-result';
import type { ResolvedEnd } from '../domain/link-selection';
import {
  isFresnelZoneBlocked,
  type LinkEnd,
  type PathAnalysis,
  type PathPoint,
} from '../domain/path-analysis';

// The panel, the profile screen and the shared report format a link with these functions.

export interface LabelledValue {
  readonly label: string;
  readonly value: string;
}

export function describeMargin(result: LinkResult): Quantity {
  return { figure: formatSigned(roundLevels(result).marginDb, 1), unit: 'dB' };
}

function describeLevel(levelDbm: number): Quantity {
  return { figure: formatNumber(levelDbm, 1), unit: 'dBm' };
}

export function describeReceived(result: LinkResult): Quantity {
  return describeLevel(roundLevels(result).rxDbm);
}

export function getEndLabel({ site, isMobile }: ResolvedEnd): string {
  return isMobile ? t('receiver') : getSiteLabel(site);
}

/** What follows the path class: where the ray is blocked, or that only its Fresnel zone is. */
export function describeBlockage(
  { pathClass, analysis }: LinkResult,
  system: LengthSystem
): string | null {
  if (pathClass === 'los')
    return isFresnelZoneBlocked(analysis) ? t('pathFresnelBlocked') : null;
  const { firstObstruction } = analysis;
  return (
    firstObstruction &&
    t('pathBlockedAt', {
      distance: formatDistance(firstObstruction.distanceM, system),
    })
  );
}

export function describeBudgetRow({
  label,
  db,
  kind,
}: BudgetRow): LabelledValue {
  return {
    label: typeof label === 'string' ? label : translateMessage(label),
    value: formatQuantity({
      figure: formatSigned(db, 1),
      unit: kind === 'power' ? 'dBm' : 'dB',
    }),
  };
}

/** The two rows that follow the budget's gains and losses. */
export function describeBudgetTotals(
  result: LinkResult
): Record<'received' | 'sensitivity', LabelledValue> {
  const { rxDbm, sensitivityDbm } = roundLevels(result);
  return {
    received: {
      label: t('budgetReceived'),
      value: formatQuantity(describeLevel(rxDbm)),
    },
    sensitivity: {
      label: t('field.sensitivityDbm'),
      value: formatQuantity(describeLevel(sensitivityDbm)),
    },
  };
}

function formatTilt(tiltDeg: number): string {
  const roundedDeg = roundToDecimals(Math.abs(tiltDeg), 1);
  if (roundedDeg === 0) return t('tiltLevel');
  const degrees = formatNumber(roundedDeg, 1);
  return t(tiltDeg > 0 ? 'tiltUp' : 'tiltDown', { degrees });
}

export function listAimingValues(
  result: LinkResult,
  end: LinkEnd,
  system: LengthSystem
): LabelledValue[] {
  const aiming = computeAiming(result, end);
  return [
    { label: t('position'), value: formatPosition(aiming.position) },
    {
      label: t('groundElevation'),
      value: formatHeight(aiming.groundElevationM, system),
    },
    {
      label: t('antennaHeight'),
      value: formatAntennaHeight(
        { heightM: aiming.antennaHeightM, heightRef: 'AGL' },
        system
      ),
    },
    {
      label: t('bearing'),
      value: t('bearingValue', {
        degrees: formatNumber(
          (Math.round(aiming.bearingDeg * 10) % 3600) / 10,
          1
        ),
      }),
    },
    { label: t('tilt'), value: formatTilt(aiming.tiltDeg) },
  ];
}

function formatFresnelClearance(
  { ratio, point }: NonNullable<PathAnalysis['leastFresnelClearance']>,
  system: LengthSystem
): string {
  if (ratio >= 1) return t('fresnelFullyClear');
  const distance = formatDistance(point.distanceM, system);
  if (ratio <= -1) return t('fresnelFullyBlocked', { distance });
  return t('fresnelClearanceValue', {
    percent: formatNumber(Math.floor(ratio * 100), 0),
    distance,
  });
}

export function listClearanceValues(
  analysis: PathAnalysis,
  system: LengthSystem
): LabelledValue[] {
  const { firstObstruction, worstObstruction, leastFresnelClearance } =
    analysis;
  const formatObstruction = (point: PathPoint) =>
    t('obstructionValue', {
      distance: formatDistance(point.distanceM, system),
      height: formatHeight(-point.clearanceM, system),
    });
  return [
    firstObstruction && {
      label: t('firstObstruction'),
      value: t('atDistance', {
        distance: formatDistance(firstObstruction.distanceM, system),
      }),
    },
    worstObstruction && {
      label: t('worstObstruction'),
      value: formatObstruction(worstObstruction),
    },
    leastFresnelClearance && {
      label: t('leastFresnelClearance'),
      value: formatFresnelClearance(leastFresnelClearance, system),
    },
  ].filter((value) => value !== null);
}

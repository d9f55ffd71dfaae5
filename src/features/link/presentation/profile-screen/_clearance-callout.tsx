import type { ComponentProps } from 'react';

import { Callout } from '@/core/components/callout';
import { t } from '@/core/i18n/translate';
import { formatNumber } from '@/core/units/format-number';
import {
  formatDistance,
  formatHeight,
  type LengthSystem,
} from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import type { LinkResult } from '../../domain/link-result';
import { findLossCause, type LossCause } from '../../domain/loss-cause';
import {
  isFresnelZoneBlocked,
  type PathPoint,
} from '../../domain/path-analysis';

type CalloutProps = ComponentProps<typeof Callout>;

const WARNING_STYLE = {
  icon: 'warning',
  color: 'marginalText',
  background: 'marginalTint',
} as const;
const OBSTRUCTION_ICONS = {
  obstacle: 'obstacle',
  bulge: 'globe',
  ridge: 'mountain',
} as const;

function describeObstruction(
  point: PathPoint,
  { pathClass }: LinkResult,
  system: LengthSystem
): CalloutProps {
  const groundKind = pathClass === 'horizon' ? 'bulge' : 'ridge';
  const kind = point.obstacleM > 0 ? 'obstacle' : groundKind;
  return {
    icon: OBSTRUCTION_ICONS[kind],
    color: 'failsText',
    background: 'failsTint',
    title: t(`adviceBlockedTitle.${kind}`, {
      distance: formatDistance(point.distanceM, system),
    }),
    text: t('adviceBlockedText', {
      height: formatHeight(-point.clearanceM, system),
    }),
  };
}

function describeLossCause(
  cause: LossCause,
  system: LengthSystem
): CalloutProps {
  switch (cause.type) {
    case 'clutter':
      return {
        ...WARNING_STYLE,
        title: t('adviceClutterTitle', { loss: formatNumber(cause.db, 1) }),
        text: t('adviceClutterText', {
          height: formatHeight(cause.heightM, system),
        }),
      };
    case 'row':
      return {
        ...WARNING_STYLE,
        title: t('adviceLossTitle', {
          name: cause.row.name,
          loss: formatNumber(cause.row.db, 1),
        }),
        text: t('adviceLossText'),
      };
    case 'distance':
      return {
        ...WARNING_STYLE,
        title: t('adviceDistanceTitle'),
        text: t('adviceDistanceText'),
      };
  }
}

function listCallouts(
  result: LinkResult,
  system: LengthSystem
): CalloutProps[] {
  const { worstObstruction, leastFresnelClearance } = result.analysis;
  const cause = findLossCause(result);
  const causeCallouts = cause ? [describeLossCause(cause, system)] : [];
  // Beside blocked ground, only clutter needs naming too.
  const clutterCallouts = cause?.type === 'clutter' ? causeCallouts : [];

  if (worstObstruction)
    return [
      describeObstruction(worstObstruction, result, system),
      ...clutterCallouts,
    ];
  if (leastFresnelClearance && isFresnelZoneBlocked(result.analysis)) {
    const { distanceM, obstacleM } = leastFresnelClearance.point;
    const text = t(
      obstacleM > 0 ? 'adviceFresnelObstacleText' : 'adviceFresnelText',
      {
        distance: formatDistance(distanceM, system),
      }
    );
    return [
      { ...WARNING_STYLE, title: t('adviceFresnelTitle'), text },
      ...clutterCallouts,
    ];
  }
  if (cause) return causeCallouts;
  return [
    {
      icon: 'checkCircle',
      color: 'closesText',
      background: 'closesTint',
      title: t('adviceClearTitle'),
      text: t('adviceClearText'),
    },
  ];
}

/** Names what obstructs the path, or else what costs the link its margin. */
export function ClearanceCallout({ result }: { readonly result: LinkResult }) {
  const system = useLengthSystem();
  return listCallouts(result, system).map((props) => (
    <Callout key={props.title} {...props} />
  ));
}

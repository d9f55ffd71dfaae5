import { Button } from '@/core/components/button';
import { DetailRow } from '@/core/components/detail-row';
import { Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatAntennaHeight } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';

import { suggestAntennaHeight } from '../../domain/antenna-heights';
import type { LinkResult } from '../../domain/link-result';
import {
  type ClearanceGoal,
  LINK_ENDS,
  type LinkEnd,
} from '../../domain/path-analysis';
import { getEndLabel } from '../link-texts';
import { useIsLinkStale, useOpenLink } from '../use-open-link';
import { useSetAntennaHeight } from '../use-set-antenna-height';

const GOAL_TITLE_KEYS = {
  ray: 'adviceClearRay',
  fresnel: 'adviceClearFresnel',
} as const;
const GOALS: readonly ClearanceGoal[] = ['ray', 'fresnel'];

/** For each goal that the path misses, the height at either end that meets it. */
export function HeightAdvice({ result }: { readonly result: LinkResult }) {
  return GOALS.filter(
    (goal) => result.analysis.requiredRiseM[goal].transmitter > 0
  ).map((goal) => (
    <Section key={goal} title={t(GOAL_TITLE_KEYS[goal])}>
      {LINK_ENDS.map((end) => (
        <HeightRow key={end} result={result} goal={goal} end={end} />
      ))}
    </Section>
  ));
}

interface HeightRowProps {
  readonly result: LinkResult;
  readonly goal: ClearanceGoal;
  readonly end: LinkEnd;
}

function HeightRow({ result, goal, end }: HeightRowProps) {
  const setAntennaHeight = useSetAntennaHeight();
  const link = useOpenLink();
  const system = useLengthSystem();
  const isStale = useIsLinkStale();
  const suggestedHeight = suggestAntennaHeight(result, end, goal, system);
  if (!link) return null;

  const name = getEndLabel(link[end]);
  if (!suggestedHeight)
    return <DetailRow label={name} detail={t('adviceOutOfReach')} />;

  const values = {
    goal: t(GOAL_TITLE_KEYS[goal]),
    end: name,
    height: formatAntennaHeight(suggestedHeight, system),
  };
  return (
    <DetailRow
      label={name}
      detail={t('adviceNow', {
        height: formatAntennaHeight(link[end].station, system),
      })}
    >
      <Button
        label={t('adviceTry', values)}
        accessibilityLabel={t('adviceTryLabel', values)}
        isDisabled={isStale}
        onPress={() => setAntennaHeight(end, suggestedHeight.heightM)}
      />
    </DetailRow>
  );
}

import type { PairFailure } from '@ridgelink/protocol';
import { StyleSheet } from 'react-native';

import { InlineMessage } from '@/core/components/inline-message';
import { ResultNotes } from '@/core/components/result-notes';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { formatAntennaHeight, formatDistance } from '@/core/units/length';
import { useLengthSystem } from '@/features/app-settings/presentation/settings-store';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

import type { RouteResult, RouteView } from '../../domain/route-view';
import { MAX_WARNING_COUNT } from '../../domain/site-budget';

function listWarnings({ request, budgets }: RouteResult): string[] {
  const warnings = request.sites.flatMap(({ plan }, index) =>
    listResultWarnings({ plan, warnings: budgets[index]!.warnings })
  );
  return [...new Set(warnings)].slice(0, MAX_WARNING_COUNT);
}

/** The server's own sentences for these causes advise moving a receiver. */
function describeRefusal({ cause, message }: PairFailure): string {
  return cause === 'missing-terrain' || cause === 'too-far'
    ? t(`routeRefusal.${cause}`)
    : message;
}

/** Why a part of the route is unknown. Nothing if none is. */
export function UnknownNote({ view }: { readonly view: RouteView }) {
  const percent = view.analysis?.percents.unknown;
  const refusals = view.result?.budgets.flatMap(
    ({ firstRefusal }) => firstRefusal ?? []
  );
  // A site that is too far is the cause only if every site is.
  const refusal =
    refusals?.find(({ cause }) => cause !== 'too-far') ?? refusals?.[0];
  return percent && refusal ? (
    <InlineMessage
      tone="warning"
      text={t('routeUnknownNote', {
        percent,
        message: describeRefusal(refusal),
      })}
      style={styles.unknownNote}
    />
  ) : null;
}

/** The server's warnings, and how the route was sampled. */
export function RouteNotes({ view }: { readonly view: RouteView }) {
  const system = useLengthSystem();
  const { result, path } = view;
  if (!result) return null;

  const { spacingM, sites } = result.request;
  const heights = new Set(
    sites.map(({ plan }) => formatAntennaHeight(plan.receiver, system))
  );
  const sentences = [
    t('routeSpacingNote', { spacing: formatDistance(spacingM, system) }),
    heights.size === 1 && t('routeHeightNote', { height: [...heights].join() }),
    path.segments.length > 1 &&
      t('routeSegmentsNote', { count: path.segments.length }),
  ];
  return <ResultNotes warnings={listWarnings(result)} sentences={sentences} />;
}

const styles = StyleSheet.create({
  unknownNote: { gap: spacing.sm, paddingHorizontal: spacing.md },
});

import { roundToDecimals } from '@ridgelink/protocol';

import { t } from '@/core/i18n/translate';
import { formatDate } from '@/core/units/format-date';
import { formatDistance } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import type { AppSettings } from '@/features/app-settings/domain/app-settings';
import {
  type BudgetRow,
  listBudgetRows,
} from '@/features/link/domain/budget-rows';
import type { LinkResult } from '@/features/link/domain/link-result';
import type { ResolvedLink } from '@/features/link/domain/link-selection';
import { LINK_ENDS } from '@/features/link/domain/path-analysis';
import {
  describeChance,
  listAvailabilityValues,
} from '@/features/link/presentation/confidence-texts';
import {
  describeBlockage,
  describeBudgetRow,
  describeBudgetTotals,
  describeMargin,
  getEndLabel,
  type LabelledValue,
  listClearanceValues,
} from '@/features/link/presentation/link-texts';
import { canTransmit } from '@/features/project/domain/parameters';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

import { formatFrequency, listModelValues } from './export-texts';
import { listEndValues } from './link-end-values';

/** A link with its current budgets. */
export interface OpenLink {
  readonly link: ResolvedLink;
  readonly result: LinkResult;
  /** Null when the receiver has no power, or the budget has not arrived. */
  readonly talkBack: LinkResult | null;
}

export type LinkReport = ReturnType<typeof createLinkReport>;

/** The wording that the text report and the PDF share. */
export function createLinkReport(
  openLink: OpenLink,
  settings: AppSettings,
  time: Date
) {
  const { link, result, talkBack } = openLink;
  const { propagation } = result.plan;
  const system = settings.lengthSystem;
  const warnings = [
    ...listResultWarnings(result),
    ...(talkBack ? listResultWarnings(talkBack) : []),
    ...(result.availabilityCause === null ? [] : [result.availabilityCause]),
  ];
  return {
    ...openLink,
    system,
    title: formatLinkTitle(link),
    date: formatDate(time.toISOString()),
    pathText: [
      t(`pathClass.${result.pathClass}`),
      describeBlockage(result, system),
    ]
      .filter(Boolean)
      .join(', '),
    margin: {
      label: t('margin'),
      value: formatQuantity(describeMargin(result)),
    },
    chance: describeChanceValue(result),
    talkBackMargin: describeTalkBack(openLink),
    distance: {
      label: t('distance'),
      value: formatDistance(result.analysis.distanceM, system),
    },
    availabilityValues: listAvailabilityValues(result),
    pathValues: [
      {
        label: t('field.freqMHz'),
        value: formatFrequency(propagation.freqMHz),
      },
      ...listModelValues(propagation),
      ...listClearanceValues(result.analysis, system),
    ],
    ends: LINK_ENDS.map((end) => ({
      role: t(end),
      name: getEndLabel(link[end]),
      values: listEndValues(result, end, settings, time),
    })),
    budgetValues: listBudgetRows(result)
      .flatMap((row) => splitGainRow(row, result))
      .map(describeBudgetRow),
    ...describeBudgetTotals(result),
    warnings: [...new Set(warnings)],
    notes: [
      ...(result.successProbability === null ? [] : [t('chanceSource')]),
      t('reportMagneticSource'),
      t('estimatesNote'),
    ],
  };
}

export function formatLinkTitle({
  transmitter,
  receiver,
}: ResolvedLink): string {
  return t('linkDirection', {
    from: getEndLabel(transmitter),
    to: getEndLabel(receiver),
  });
}

function describeChanceValue({
  successProbability,
}: LinkResult): LabelledValue | null {
  if (successProbability === null) return null;
  return {
    label: t('chanceItWorks'),
    value: formatQuantity(describeChance(successProbability)),
  };
}

/** Null for a receiver without a power. */
function describeTalkBack({ link, talkBack }: OpenLink): LabelledValue | null {
  if (!canTransmit(link.receiver.station)) return null;
  return {
    label: talkBack ? t(`reportTalkBack.${talkBack.verdict}`) : t('talkBack'),
    value: talkBack
      ? formatQuantity(describeMargin(talkBack))
      : t('reportNoBudget'),
  };
}

/** Gives each end's gain a row. The two add up to the rounded row that they replace. */
function splitGainRow(row: BudgetRow, { plan }: LinkResult): BudgetRow[] {
  if (typeof row.label === 'string' || row.label.key !== 'budgetGains')
    return [row];
  const transmitterDb = roundToDecimals(plan.transmitter.gainDbi, 1);
  return [
    { ...row, label: { key: 'reportTxGain' }, db: transmitterDb },
    { ...row, label: { key: 'reportRxGain' }, db: row.db - transmitterDb },
  ];
}

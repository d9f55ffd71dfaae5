import { SUPPORTED_OPTIONS } from '@ridgelink/protocol';

import { t } from '@/core/i18n/translate';
import { formatTrimmed } from '@/core/units/format-number';
import { describeFrequency } from '@/core/units/frequency';
import { formatDistance, type LengthSystem } from '@/core/units/length';
import { formatQuantity } from '@/core/units/quantity';
import { listBudgetRows } from '@/features/link/domain/budget-rows';
import type { LinkResult } from '@/features/link/domain/link-result';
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
  type LabelledValue,
  listAimingValues,
  listClearanceValues,
} from '@/features/link/presentation/link-texts';
import type { Propagation } from '@/features/project/domain/parameters';
import { listResultWarnings } from '@/features/project/presentation/plan-texts';

function formatLine({ label, value }: LabelledValue): string {
  return `${label}: ${value}`;
}

function listModelValues(config: Propagation): LabelledValue[] {
  const optionValues = {
    polarization: {
      label: t('field.polarization'),
      value: t(`polarization.${config.polarization}`),
    },
    groundType: {
      label: t('field.groundType'),
      value: t(`groundType.${config.groundType}`),
    },
    clutter: {
      label: t('field.clutter'),
      value: t(`clutter.${config.clutter}`),
    },
    areaType: {
      label: t('field.areaType'),
      value: t(`areaType.${config.areaType}`),
    },
    rainRateMmH: {
      label: t('field.rainRateMmH'),
      value: formatQuantity({
        figure: formatTrimmed(config.rainRateMmH, 2),
        unit: 'mm/h',
      }),
    },
  };
  return [
    { label: t('field.model'), value: t(`model.${config.model}`) },
    ...SUPPORTED_OPTIONS[config.model].map((name) => optionValues[name]),
  ];
}

/** The link as plain text that reads well in a message: one value on a line, with no aligned columns. */
export function buildLinkReport(
  result: LinkResult,
  siteName: string | undefined,
  system: LengthSystem
): string {
  const { propagation } = result.plan;
  const pathLine = [
    t(`pathClass.${result.pathClass}`),
    describeBlockage(result, system),
  ]
    .filter(Boolean)
    .join(', ');
  const summary = [
    { label: t('margin'), value: formatQuantity(describeMargin(result)) },
    ...(result.successProbability === null
      ? []
      : [
          {
            label: t('chanceItWorks'),
            value: formatQuantity(describeChance(result.successProbability)),
          },
        ]),
    ...listAvailabilityValues(result),
    {
      label: t('distance'),
      value: formatDistance(result.analysis.distanceM, system),
    },
    {
      label: t('field.freqMHz'),
      value: formatQuantity(describeFrequency(propagation.freqMHz)),
    },
    ...listModelValues(propagation),
    ...listClearanceValues(result.analysis, system),
  ];
  const { received, sensitivity } = describeBudgetTotals(result);
  const budget = [
    ...listBudgetRows(result).map(describeBudgetRow),
    received,
    sensitivity,
  ];

  const warnings = listResultWarnings(result);

  const paragraphs = [
    [
      siteName
        ? t('reportTitleWithSite', { name: siteName })
        : t('reportTitle'),
    ],
    [t(`verdict.${result.verdict}`), pathLine, ...summary.map(formatLine)],
    ...LINK_ENDS.map((end) => [
      t(end),
      ...listAimingValues(result, end, system).map(formatLine),
    ]),
    [t('linkBudget'), ...budget.map(formatLine)],
    ...(warnings.length > 0 ? [[t('reportWarnings'), ...warnings]] : []),
    [
      ...(result.successProbability === null ? [] : [t('chanceSource')]),
      t('estimatesNote'),
    ],
  ];
  return (
    paragraphs
      .map((lines) => lines.join('\n'))
      .join('\n\n')
      // The crew pastes coordinates into other tools, which expect an ASCII minus and space.
      .replace(/−/g, '-')
      .replace(/\u00A0/g, ' ')
  );
}

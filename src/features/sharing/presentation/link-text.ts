import { t } from '@/core/i18n/translate';

import { formatLine } from './export-texts';
import type { LinkReport } from './link-report';

/** The link as plain text that reads well in a message: one value on a line, with no aligned columns. */
export function buildLinkText(report: LinkReport): string {
  const summary = [
    report.margin,
    report.chance,
    report.talkBackMargin,
    ...report.availabilityValues,
    report.distance,
    ...report.pathValues,
  ].filter((value) => value !== null);
  const budget = [...report.budgetValues, report.received, report.sensitivity];
  const formatValues = (values: typeof summary) =>
    values.map((value) => convertToAscii(formatLine(value)));

  const paragraphs = [
    [t('reportTextTitle', { name: report.title }), report.date],
    [
      t(`verdict.${report.result.verdict}`),
      convertToAscii(report.pathText),
      ...formatValues(summary),
    ],
    ...report.ends.map(({ role, name, values }) => [
      name === role ? role : formatLine({ label: role, value: name }),
      ...formatValues(values),
    ]),
    [t('linkBudget'), ...formatValues(budget)],
    ...(report.warnings.length > 0
      ? [[t('reportWarnings'), ...report.warnings]]
      : []),
    report.notes,
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

/** The crew pastes coordinates into other tools, which expect an ASCII minus and space. */
function convertToAscii(text: string): string {
  return text.replace(/−/g, '-').replace(/\u00A0/g, ' ');
}

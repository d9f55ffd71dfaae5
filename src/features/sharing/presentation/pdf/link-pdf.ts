import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { t } from '@/core/i18n/translate';
import type { PrintDocument } from '@/core/services/printer';
import type { ColorName } from '@/core/theme/palettes';
import { print } from '@/core/theme/print';
import { formatQuantity } from '@/core/units/quantity';
import { describeAvailability } from '@/features/link/presentation/confidence-texts';
import type { LabelledValue } from '@/features/link/presentation/link-texts';
import { VERDICT_STYLES } from '@/features/link/presentation/verdict-style';

import type { LinkReport } from '../link-report';
import {
  type Block,
  CAPTION,
  createCard,
  createHeading,
  createParagraph,
  createRow,
  createTitle,
  joinCells,
  joinColumns,
  listWarningBlocks,
  stackBlocks,
} from './blocks';
import { createDocument, fitPage } from './pages';
import { createProfileDrawing } from './profile-drawing';
import { estimateTextWidth } from './text-layout';

/** The shares of a row that its label and its value take. */
const VALUE_WEIGHTS = [2, 3];
const PATH_WEIGHTS = [3, 4];
const BUDGET_WEIGHTS = [3, 1];

/** Always one page. `projectName` is null for a project that the user has not named. */
export function buildLinkPdf(
  report: LinkReport,
  projectName: string | null,
  slicer: TimeSlicer
): Promise<PrintDocument> {
  const paper = print.paperSizes[report.system];
  const kind = [t('reportLinkKind'), projectName].filter(Boolean).join(' · ');
  const createContent = (width: number) =>
    stackBlocks(
      [
        createTitle(kind, report.date, report.title, width),
        createCard(
          (contentWidth) => createSummary(report, contentWidth),
          width,
          `${report.result.verdict}Tint`
        ),
        createProfile(report, width),
        createEnds(report, width),
        joinColumns(
          [
            (columnWidth) => createBudget(report, columnWidth),
            (columnWidth) => createPath(report, columnWidth),
          ],
          width,
          print.columnGap
        ),
        ...listWarningBlocks(t('reportWarnings'), report.warnings, width),
        createParagraph(report.notes.join(' '), width, CAPTION),
      ],
      print.sectionGap
    );
  return createDocument(
    report.title,
    [fitPage(createContent, paper)],
    paper,
    slicer
  );
}

function createSummary(report: LinkReport, width: number): Block {
  const { result, talkBack, talkBackMargin } = report;
  const verdictColor = VERDICT_STYLES[result.verdict].text;
  const figures: (LabelledValue & { color?: ColorName })[] = [
    { ...report.margin, color: verdictColor },
    report.chance,
    talkBackMargin && {
      ...talkBackMargin,
      color: talkBack ? VERDICT_STYLES[talkBack.verdict].text : undefined,
    },
    result.availability && {
      label: t('availability'),
      value: formatQuantity(describeAvailability(result.availability)),
    },
    report.received,
    report.distance,
  ].filter((figure) => figure !== null);
  const columns = figures.map(
    ({ label, value, color }) =>
      (columnWidth: number) =>
        stackBlocks([
          createParagraph(label, columnWidth, CAPTION),
          createParagraph(value, columnWidth, { variant: 'figure', color }),
        ])
  );
  const weights = figures.map(({ label, value }) =>
    Math.max(
      estimateTextWidth(label, 'caption'),
      estimateTextWidth(value, 'figure')
    )
  );
  const verdict = createParagraph(t(`verdict.${result.verdict}`), width, {
    variant: 'figure',
    color: verdictColor,
  });
  return stackBlocks(
    [
      stackBlocks([verdict, createParagraph(report.pathText, width)]),
      joinColumns(columns, width, print.cellGap, weights),
    ],
    print.cellGap
  );
}

function createProfile(report: LinkReport, width: number): Block {
  const names = report.ends.map(({ name }, index) => ({
    text: name,
    variant: 'strong' as const,
    anchor: index === 0 ? ('start' as const) : ('end' as const),
  }));
  return stackBlocks([
    joinCells(names, width),
    createProfileDrawing(report.result, report.system, width),
    createParagraph(t('reportProfileKey'), width, {
      ...CAPTION,
      anchor: 'end',
    }),
  ]);
}

function createValueRow(
  { label, value }: LabelledValue,
  width: number,
  weights = VALUE_WEIGHTS,
  variant: 'body' | 'strong' = 'body'
): Block {
  const color = variant === 'strong' ? 'text' : 'textSecondary';
  return createRow(
    [
      { text: label, variant, color },
      { text: value, variant, anchor: 'end' },
    ],
    width,
    weights
  );
}

function createEnds({ ends }: LinkReport, width: number): Block {
  const joinEnds = (
    createBlock: (end: (typeof ends)[number], width: number) => Block
  ) =>
    joinColumns(
      ends.map((end) => (columnWidth) => createBlock(end, columnWidth)),
      width,
      print.columnGap
    );
  // Two rows of columns, so that both tables start level under names of any length.
  return stackBlocks([
    joinEnds(({ role, name }, columnWidth) =>
      createHeading(name === role ? role : `${role}: ${name}`, columnWidth)
    ),
    joinEnds(({ values }, columnWidth) =>
      stackBlocks(values.map((value) => createValueRow(value, columnWidth)))
    ),
  ]);
}

function createBudget(report: LinkReport, width: number): Block {
  const createBudgetRow = (value: LabelledValue, variant?: 'strong') =>
    createValueRow(value, width, BUDGET_WEIGHTS, variant);
  return stackBlocks([
    createHeading(t('linkBudget'), width),
    ...report.budgetValues.map((value) => createBudgetRow(value)),
    createBudgetRow(report.received, 'strong'),
    createBudgetRow(report.sensitivity),
    createBudgetRow(report.margin, 'strong'),
  ]);
}

function createPath(report: LinkReport, width: number): Block {
  const values = [...report.pathValues, ...report.availabilityValues];
  return stackBlocks([
    createHeading(t('reportPath'), width),
    ...values.map((value) => createValueRow(value, width, PATH_WEIGHTS)),
  ]);
}

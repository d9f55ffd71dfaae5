import { roundToDecimals } from '@ridgelink/protocol';
import { x } from 'xastscript';

import { type ColorName, lightPalette } from '@/core/theme/palettes';
import {
  print,
  type PrintTextVariant,
  printTypography,
} from '@/core/theme/print';

import { removeNonTextCharacters } from '../../domain/plain-text';
import type { XmlElement } from '../../domain/xml';
import { wrapText } from './text-layout';

/** A piece of a page: SVG drawn from the origin, and the height that it takes. */
export interface Block {
  readonly height: number;
  readonly element: XmlElement;
}

export interface TextStyle {
  readonly variant?: PrintTextVariant;
  readonly color?: ColorName;
  readonly anchor?: 'start' | 'middle' | 'end';
}

export interface Cell extends TextStyle {
  readonly text: string;
}

export const CAPTION: TextStyle = {
  variant: 'caption',
  color: 'textSecondary',
};

/** One line of text, with its baseline at `top`. */
export function drawText(
  text: string,
  left: number,
  top: number,
  { variant = 'body', color = 'text', anchor }: TextStyle
): XmlElement {
  const { size, isBold } = printTypography[variant];
  const attributes = {
    x: roundToDecimals(left, 1),
    y: roundToDecimals(top, 1),
    fill: lightPalette[color],
    'font-size': size,
    'font-weight': isBold ? 'bold' : undefined,
    'text-anchor': anchor,
  };
  return x('text', attributes, removeNonTextCharacters(text));
}

export function drawRule(left: number, top: number, width: number) {
  return x('path', {
    d: `M${left} ${top}h${width}`,
    stroke: lightPalette.handle,
    'stroke-width': print.ruleWidth,
  });
}

export function drawDot(left: number, top: number, color: ColorName) {
  return x('circle', {
    cx: left,
    cy: top,
    r: print.dotRadius,
    fill: lightPalette[color],
    stroke: lightPalette.card,
  });
}

export function translateElement(
  element: XmlElement,
  left: number,
  top: number
): XmlElement {
  const offset = [left, top].map((value) => roundToDecimals(value, 1));
  return x('g', { transform: `translate(${offset.join(' ')})` }, element);
}

export function createParagraph(
  text: string,
  width: number,
  style: TextStyle = {}
): Block {
  const { variant = 'body', anchor = 'start' } = style;
  const { size } = printTypography[variant];
  const lineHeight = size * print.lineHeight;
  const left = { start: 0, middle: width / 2, end: width }[anchor];
  const lines = wrapText(text, variant, width).map((line, index) =>
    drawText(line, left, size + index * lineHeight, style)
  );
  return { height: lines.length * lineHeight, element: x('g', lines) };
}

export function stackBlocks(blocks: readonly Block[], gap = 0): Block {
  let top = 0;
  const elements = blocks.map(({ element, height }) => {
    const translated = translateElement(element, 0, top);
    top += height + gap;
    return translated;
  });
  return { height: Math.max(0, top - gap), element: x('g', elements) };
}

/** Divides `width` among the columns in proportion to their `weights`, which default to 1. */
export function joinColumns(
  columns: readonly ((width: number) => Block)[],
  width: number,
  gap: number,
  weights: readonly number[] = columns.map(() => 1)
): Block {
  const unitWidth =
    (width - gap * (columns.length - 1)) /
    weights.reduce((sum, weight) => sum + weight);
  let left = 0;
  let height = 0;
  const elements = columns.map((createBlock, index) => {
    const columnWidth = unitWidth * weights[index]!;
    const block = createBlock(columnWidth);
    const translated = translateElement(block.element, left, 0);
    left += columnWidth + gap;
    height = Math.max(height, block.height);
    return translated;
  });
  return { height, element: x('g', elements) };
}

export function joinCells(
  cells: readonly Cell[],
  width: number,
  weights?: readonly number[]
): Block {
  const columns = cells.map(
    (cell) => (cellWidth: number) => createParagraph(cell.text, cellWidth, cell)
  );
  return joinColumns(columns, width, print.cellGap, weights);
}

/** A row of a table, with a rule above it. */
export function createRow(
  cells: readonly Cell[],
  width: number,
  weights: readonly number[]
): Block {
  const content = joinCells(cells, width, weights);
  return {
    height: content.height + 2 * print.rowPadding,
    element: x('g', [
      drawRule(0, 0, width),
      translateElement(content.element, 0, print.rowPadding),
    ]),
  };
}

export function createCard(
  createContent: (width: number) => Block,
  width: number,
  color: ColorName
): Block {
  const padding = print.cardPadding;
  const content = createContent(width - 2 * padding);
  const height = content.height + 2 * padding;
  const fill = lightPalette[color];
  return {
    height,
    element: x('g', [
      x('rect', { width, height, rx: print.cardRadius, fill }),
      translateElement(content.element, padding, padding),
    ]),
  };
}

export function createHeading(text: string, width: number): Block {
  const heading = createParagraph(text, width, { variant: 'heading' });
  return { ...heading, height: heading.height + 2 * print.rowPadding };
}

/** The top of a report: its kind and date over its title. */
export function createTitle(
  kind: string,
  date: string,
  title: string,
  width: number
): Block {
  const cells: Cell[] = [
    { text: kind, variant: 'strong', color: 'accent' },
    { text: date, color: 'textSecondary', anchor: 'end' },
  ];
  return stackBlocks([
    joinCells(cells, width, [5, 1]),
    createParagraph(title, width, { variant: 'title' }),
  ]);
}

/** Empty without `warnings`. */
export function listWarningBlocks(
  title: string,
  warnings: readonly string[],
  width: number
): Block[] {
  if (warnings.length === 0) return [];
  const createContent = (contentWidth: number) =>
    stackBlocks(
      [
        createParagraph(title, contentWidth, {
          variant: 'strong',
          color: 'marginalText',
        }),
        ...warnings.map((text) => createParagraph(text, contentWidth)),
      ],
      print.rowPadding
    );
  return [createCard(createContent, width, 'marginalTint')];
}

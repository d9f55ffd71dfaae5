import { toXml } from 'xast-util-to-xml';
import { x } from 'xastscript';

import type { TimeSlicer } from '@/core/helpers/time-slicer';
import { t } from '@/core/i18n/translate';
import type { PaperSize, PrintDocument } from '@/core/services/printer';
import { print } from '@/core/theme/print';

import { removeNonTextCharacters } from '../../domain/plain-text';
import {
  type Block,
  CAPTION,
  drawText,
  stackBlocks,
  translateElement,
} from './blocks';

// Each page is one SVG as wide as the paper. WebKit and Chromium print CSS pixels at different
// sizes, and Android enlarges HTML text with the system's setting, but neither moves a page break.

/** Keeps a printer's rounding from starting an empty page. */
const PAGE_HEIGHT_FRACTION = 0.99;
const SCALE_STEP = 1.03;
/** Keeps body text at about 7 pt. */
const MAX_OPTIONAL_SCALE = 1.25;
const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

export interface Page {
  readonly content: Block;
  /** How much larger than the paper the page was laid out. */
  readonly scale: number;
}

/** Rows that may break across pages, each of which repeats the `header`. */
export interface Table {
  readonly header: Block;
  readonly rows: readonly Block[];
}

function getContentWidth({ widthPt }: PaperSize): number {
  return widthPt - 2 * print.margin;
}

function getContentHeight({ heightPt }: PaperSize): number {
  return heightPt - 2 * print.margin;
}

/** Lays the content out on ever larger paper until it fits, so that it shrinks and nothing is cut. */
export function fitPage(
  createContent: (width: number) => Block,
  paper: PaperSize
): Page {
  for (let scale = 1; ; scale *= SCALE_STEP) {
    const content = createContent(getContentWidth(paper) * scale);
    if (content.height <= getContentHeight(paper) * scale)
      return { content, scale };
  }
}

/** One page if the sections need to shrink only a little for it, and otherwise as many as they take. */
export async function layOutSections(
  listSections: (width: number) => Promise<readonly (Block | Table)[]>,
  paper: PaperSize
): Promise<Page[]> {
  const width = getContentWidth(paper);
  const pages = paginateSections(await listSections(width), paper);
  if (pages.length !== 2) return pages;
  for (let scale = 1; scale <= MAX_OPTIONAL_SCALE; scale *= SCALE_STEP) {
    const blocks = (await listSections(width * scale)).map((section) =>
      'rows' in section
        ? stackBlocks([section.header, ...section.rows])
        : section
    );
    const content = stackBlocks(blocks, print.sectionGap);
    if (content.height <= getContentHeight(paper) * scale)
      return [{ content, scale }];
  }
  return pages;
}

/** A section that is a `Block` stays on one page. */
function paginateSections(
  sections: readonly (Block | Table)[],
  paper: PaperSize
): Page[] {
  const pageBlocks: Block[][] = [[]];
  let freeHeight = getContentHeight(paper);

  function addBlock(block: Block) {
    pageBlocks.at(-1)!.push(block);
    freeHeight -= block.height;
  }

  function startPage() {
    pageBlocks.push([]);
    freeHeight = getContentHeight(paper);
  }

  for (const section of sections) {
    const { header, rows } =
      'rows' in section ? section : { header: section, rows: [] };
    if (header.height + (rows[0]?.height ?? 0) > freeHeight) startPage();
    addBlock(header);
    for (const row of rows) {
      if (row.height > freeHeight) {
        startPage();
        addBlock(header);
      }
      addBlock(row);
    }
    addBlock({ height: print.sectionGap, element: x('g') });
  }
  return pageBlocks.map((blocks) => ({
    content: stackBlocks(blocks),
    scale: 1,
  }));
}

export async function createDocument(
  title: string,
  pages: readonly Page[],
  paper: PaperSize,
  slicer: TimeSlicer
): Promise<PrintDocument> {
  const style = [
    `@page{size:${paper.widthPt}pt ${paper.heightPt}pt;margin:0}`,
    `body{margin:0;font-family:${print.fontFamily}}`,
    'svg{display:block;width:100%}',
    'section+section{page-break-before:always}',
  ].join('');
  const sections = await slicer.map(pages, (page, index) =>
    toXml(x('section', [drawPage(page, index, pages.length, paper)]))
  );
  const html = [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">`,
    toXml(x('title', removeNonTextCharacters(title))),
    `<style>${style}</style></head><body>${sections.join('')}</body></html>`,
  ].join('');
  return { ...paper, html };
}

function drawPage(
  { content, scale }: Page,
  pageIndex: number,
  pageCount: number,
  paper: PaperSize
) {
  const width = paper.widthPt * scale;
  const height = paper.heightPt * scale * PAGE_HEIGHT_FRACTION;
  const margin = print.margin * scale;
  const footer = t('reportPage', { number: pageIndex + 1, total: pageCount });
  return x(
    'svg',
    {
      viewBox: `0 0 ${width} ${height}`,
      'text-rendering': 'geometricPrecision',
    },
    [
      translateElement(content.element, margin, margin),
      pageCount > 1
        ? drawText(footer, width - margin, height - margin / 2, {
            ...CAPTION,
            anchor: 'end',
          })
        : null,
    ]
  );
}

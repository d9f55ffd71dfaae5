import * as fc from 'fast-check';

import { createTimeSlicer } from '@/core/helpers/time-slicer';
import { buildLinkPdf } from '@/features/sharing/presentation/pdf/link-pdf';
import { buildProjectPdf } from '@/features/sharing/presentation/pdf/project-pdf';
import {
  estimateTextWidth,
  wrapText,
} from '@/features/sharing/presentation/pdf/text-layout';

import {
  createNamedSite,
  SUMMIT,
  VALLEY,
} from '../../support/project-fixtures';
import {
  createReport,
  createSites,
  createSource,
  parseXml,
} from './export-fixtures';

/** Each page's height, and its texts with their baselines. */
function readPages({ html }) {
  const body = parseXml(html.match(/<body>.*<\/body>/s)[0]);
  return Array.from(body.getElementsByTagName('svg'), (svg) => ({
    height: Number(svg.getAttribute('viewBox').split(' ')[3]),
    texts: Array.from(svg.getElementsByTagName('text'), (element) => ({
      text: element.textContent.replace(/\s/g, ' '),
      top: Number(element.getAttribute('y')) + sumOffsets(element),
    })),
  }));
}

function sumOffsets(element) {
  if (element.tagName === 'svg') return 0;
  const offset = element.getAttribute('transform')?.match(/ (.+)\)/)[1] ?? 0;
  return Number(offset) + sumOffsets(element.parentNode);
}

function listTexts(document) {
  return readPages(document).flatMap(({ texts }) =>
    texts.map(({ text }) => text)
  );
}

function listTextsBelowPage(document) {
  return readPages(document).flatMap(({ height, texts }) =>
    texts.filter(({ top }) => !(top < height))
  );
}

describe('a link’s PDF', () => {
  it('has the verdict, the chance, talk-back and the availability', async () => {
    const report = createReport({
      receiver: { powerDbm: 20 },
      talkBack: { rxDbm: -105 },
      response: {
        successProbability: 0.9,
        availability: { percent: 99.95, multipathOutageS: 1, rainOutageS: 1 },
      },
    });

    expect(
      listTexts(await buildLinkPdf(report, null, createTimeSlicer()))
    ).toEqual(
      expect.arrayContaining([
        'LINK CLOSES',
        'about 90 %',
        '+5.0 dB',
        '99.95 %',
      ])
    );
  });

  it('stays on one page with long names, many warnings and many losses', async () => {
    const numbers = Array.from({ length: 40 }, (_, index) => index);
    const report = createReport({
      transmitterName: 'W'.repeat(60),
      response: {
        warnings: numbers.map((number) => `Warning ${number}. `.repeat(20)),
        losses: numbers.map((number) => ({ name: `Loss ${number}`, db: 3 })),
      },
    });

    const document = await buildLinkPdf(
      report,
      'M'.repeat(60),
      createTimeSlicer()
    );

    expect(readPages(document)).toHaveLength(1);
    expect(listTexts(document)).toContain('Loss 39');
    expect(listTextsBelowPage(document)).toEqual([]);
  });

  it.each([
    ['imperial', 612, 792],
    ['metric', 595, 842],
  ])(
    'has the usual paper for %s units',
    async (lengthSystem, widthPt, heightPt) => {
      const report = createReport({ settings: { lengthSystem } });

      expect(
        await buildLinkPdf(report, null, createTimeSlicer())
      ).toMatchObject({ widthPt, heightPt });
    }
  );

  it('keeps a name that is markup as text', async () => {
    const name = '</title><img src=x>&amp;';

    const document = await buildLinkPdf(
      createReport({ transmitterName: name }),
      name,
      createTimeSlicer()
    );

    expect(document.html).not.toContain('<img');
    expect(listTexts(document)).toContain(name);
  });

  it('refers to no host or file', async () => {
    expect(
      (await buildLinkPdf(createReport(), null, createTimeSlicer())).html
    ).not.toMatch(/:\/\/|href|src=|url\((?!#)|@import/);
  });
});

describe('a project’s PDF', () => {
  const pair = [
    createNamedSite('Summit', SUMMIT),
    createNamedSite('Valley', VALLEY),
  ];
  const buildPdf = async (changes) =>
    await buildProjectPdf(
      createSource(changes),
      '11 Jan 2027',
      createTimeSlicer()
    );

  it('lists the sites and their link', async () => {
    expect(listTexts(await buildPdf({ sites: pair }))).toEqual(
      expect.arrayContaining([
        '2 sites · 1 of 1 link works',
        '37.6, −105.2',
        '6.9 mi',
        '+30.0 dB',
      ])
    );
  });

  it('says how many links have no budget', async () => {
    expect(
      listTexts(await buildPdf({ sites: pair, getResult: () => undefined }))
    ).toContain('Left out: 1 link without a current budget.');
  });

  it('draws a single site at a finite position', async () => {
    expect((await buildPdf({ sites: [pair[0]] })).html).not.toMatch(
      /NaN|Infinity/
    );
  });

  it('keeps seven sites and their 21 links on one page', async () => {
    expect(readPages(await buildPdf({ sites: createSites(7) }))).toHaveLength(
      1
    );
  });

  it('continues a large project on further pages', async () => {
    const document = await buildPdf({ sites: createSites(60) });

    expect(listTexts(document)).toContain('37.59, −105');
    expect(listTextsBelowPage(document)).toEqual([]);
  });

  it('lists a link of the weakest site when it cannot list all', async () => {
    const getResult = (...names) => ({
      rxDbm: names.includes('Node 59') ? -105 : -80,
    });

    const texts = listTexts(
      await buildPdf({ sites: createSites(60), getResult })
    );

    expect(texts.join(' ')).toContain('lists 1,225 of 1,770 links');
    expect(texts).toContain('Marginal');
  });
});

it('wraps text within the width, and loses no character', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'iW a東📡'), maxLength: 80 }),
      fc.integer({ min: 20, max: 200 }),
      (text, width) => {
        const lines = wrapText(text, 'body', width);

        expect(lines.join('').replace(/ /g, '')).toBe(text.replace(/ /g, ''));
        for (const line of lines)
          expect(estimateTextWidth(line, 'body')).toBeLessThan(width + 1e-9);
      }
    ),
    { seed: 16 }
  );
});

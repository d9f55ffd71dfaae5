/** The PDF reports, in points of 1/72 in. They are always drawn in the light palette. */
export const print = {
  /** US Letter and A4. */
  paperSizes: {
    imperial: { widthPt: 612, heightPt: 792 },
    metric: { widthPt: 595, heightPt: 842 },
  },
  /** System fonts, since the page may load nothing. */
  fontFamily: "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif",
  margin: 38,
  sectionGap: 13,
  columnGap: 22,
  cellGap: 8,
  rowPadding: 1.5,
  cardPadding: 11,
  cardRadius: 8,
  lineHeight: 1.3,
  ruleWidth: 0.5,
  lineWidth: 1.5,
  dashPattern: '4 3',
  dotRadius: 3.5,
  profile: {
    height: 150,
    insets: { top: 8, right: 6, bottom: 14, left: 44 },
    terrainOpacity: 0.3,
    altitudeIntervalCount: 5,
    distanceIntervalCount: 10,
  },
  network: { height: 240, padding: 30, maxScaleWidth: 90 },
} as const;

export const printTypography = {
  title: { size: 19, isBold: true },
  figure: { size: 14, isBold: true },
  heading: { size: 10.5, isBold: true },
  body: { size: 8.5, isBold: false },
  strong: { size: 8.5, isBold: true },
  caption: { size: 7.5, isBold: false },
} as const;

export type PrintTextVariant = keyof typeof printTypography;

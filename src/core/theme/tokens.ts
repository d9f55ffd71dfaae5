import type { TextStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  segment: 8,
  field: 10,
  card: 18,
  toolbar: 24,
  sheet: 30,
  full: 999,
} as const;

export const iconSizes = {
  small: 16,
  medium: 20,
  large: 24,
  hero: 32,
} as const;

export const strokes = { thin: 1, regular: 1.5, thick: 2, heavy: 3 } as const;

export const sizes = {
  touchTarget: 44,
  control: 36,
  row: 48,
  searchBar: 50,
  toolbarButton: 54,
  primaryButtonWidth: 66,
  badge: 44,
  heroBadge: 72,
  swatch: 28,
  dot: 14,
  ramp: 10,
  slimRampWidth: 63,
  sliderWidth: 168,
  lossBarHeight: 4,
  sheetHandleWidth: 38,
  transmitterPin: 40,
  receiverPin: 32,
  scaleBarMaxWidth: 80,
  /** The height of the scale bar or the slim legend, above the toolbar. */
  mapScaleRow: 32,
  profilePreviewHeight: 84,
  /** The link summary at the default text size; its measured height replaces this. */
  linkSummaryHeight: 218,
  profileChartHeight: 300,
  shortProfileChartHeight: 210,
  patternPlotHeight: 130,
  beamLength: 88,
  colorPanelHeight: 130,
  narrowWindowWidth: 375,
  shortWindowHeight: 700,
  dialogMaxWidth: 360,
  contentMaxWidth: 560,
} as const;

export const opacities = {
  pressed: 0.55,
  disabled: 0.38,
  stale: 0.45,
} as const;

export const durationsMs = {
  fade: 160,
  slide: 280,
  camera: 700,
  /** How long the map gets to decode new shapes before the camera moves. */
  shapeDecoding: 250,
  /** How long the camera rests before detail loads. It exceeds `shapeDecoding`, so that framing comes first. */
  cameraRest: 400,
  doubleTap: 350,
  longPress: 300,
  toast: 5000,
  actionToast: 8000,
  readingPerCharacter: 70,
} as const;

export const blurIntensity = 40;

export const maxFontScale = 2;

/** The largest font scale of text that stays on screen over other content: bars, headers, toasts and labels on the map. */
export const compactFontScale = 1.3;

/** One family for each weight, because Android ignores `fontWeight` on fonts loaded at run time. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  title: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  figure: {
    fontFamily: fonts.semibold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
    fontVariant: ['tabular-nums'],
  },
  compactFigure: {
    fontFamily: fonts.semibold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.3,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  value: {
    fontFamily: fonts.medium,
    fontSize: 16,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  verdict: {
    fontFamily: fonts.bold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0.3,
  },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const chart = {
  /** Space around the plot area for the axis labels. */
  insets: { top: 34, right: 16, bottom: 26, left: 56 },
  dotRadius: 4.5,
  dashPattern: [4, 3],
  /** The least distance between the labels of the x axis. */
  tickSpacing: 42,
  zoomedTickSpacing: 56,
  altitudeIntervalCount: 6,
  terrainTopOpacity: 0.55,
  terrainBottomOpacity: 0.14,
  fresnelFillOpacity: 0.14,
  fresnelStrokeOpacity: 0.4,
  obstructionOpacity: 0.45,
  flag: { width: 112, height: 22 },
} as const;

/** Pins that are drawn as map layers. The radii exclude the border. */
export const mapPins = {
  radius: 12,
  smallRadius: 5,
  largeRadius: 18,
  glyphRadius: 8,
  nameGap: 6,
  fontSize: 13,
} as const;

export const networkLines = {
  width: 2.5,
  casingWidth: 5,
  dashPattern: [2, 1.6],
} as const;

export const routeLines = {
  width: 4,
  casingWidth: 7,
  haloWidth: 20,
  haloOpacity: 0.3,
  dashPattern: [1, 0.6],
  vertexRadius: 3.5,
  endRadius: 7,
} as const;

export const routeChart = {
  height: 144,
  /** Space around the plot area for the axis labels. */
  insets: { top: 4, right: 14, bottom: 26, left: 40 },
  /** The least distances between the labels of the axes. */
  marginTickSpacing: 18,
  distanceTickSpacing: 36,
} as const;

export const linkMatrix = {
  minNameWidth: 62,
  maxNameWidth: 130,
  /** The mean width of a character of a row's name. */
  characterWidth: 7,
  /** The characters of a name's two lines that the line break may leave unused. */
  wrapAllowance: 4,
  listCellWidth: 54,
} as const;

export const siteSearch = {
  /** The sheet's height before a result, at the default text size. */
  queryHeight: 252,
  optionsHeight: 284,
  /** The sheet's height with a result, as a fraction of the window's. */
  resultHeightFraction: 0.55,
  badgeSize: 30,
  pinSize: 26,
  selectedPinSize: 34,
} as const;

export const mapOverlays = {
  staleOpacity: 0.35,
  heatOpacity: 0.6,
  outlineFillOpacity: 0.08,
  outlineOpacity: 0.8,
  outlineWidth: 0.8,
  ringWidth: 1.5,
  ringDashPattern: [3, 2.5],
  siteOutlineWidth: 1.1,
  hatchOpacity: 0.8,
  footprintOpacity: 0.28,
  linkWidth: 3.5,
  linkCasingWidth: 6.5,
} as const;

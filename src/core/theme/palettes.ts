export const lightPalette = {
  text: '#11141A',
  textSecondary: '#636A76',
  page: '#F3F4F8',
  card: '#FFFFFF',
  panel: '#FFFFFFD9',
  panelBorder: '#11141A0A',
  field: '#E8EAEF',
  control: '#E5E7EC',
  selectedSegment: '#FFFFFF',
  separator: '#E7E9EE',
  handle: '#C6CAD2',
  scrim: '#0B0D1266',
  inverse: '#1B1F27',
  onInverse: '#F2F4F8',
  inverseAccent: '#8DB8FF',

  accent: '#1565F0',
  accentTint: '#EDF3FE',
  onAccent: '#FFFFFF',
  accentContainer: '#DAE6FC',
  onAccentContainer: '#0F55CC',

  closes: '#14803C',
  closesText: '#137A39',
  closesTint: '#E9F6EE',
  onCloses: '#FFFFFF',
  marginal: '#F5A200',
  marginalText: '#A35C00',
  marginalTint: '#FEF3DC',
  onMarginal: '#241700',
  fails: '#D92D20',
  failsText: '#CC2A1E',
  failsTint: '#FDEFEE',
  onFails: '#FFFFFF',
  failsContainer: '#FADFDC',
  onFailsContainer: '#B42318',

  terrain: '#8A7355',
  clutter: '#5F8F6B',
  mapBackground: '#ECECE4',
  statusBarScrim: '#FFFFFFB3',
  statusBarScrimEnd: '#FFFFFF00',
  pin: '#1565F0',
  pinBorder: '#FFFFFF',
  cursorPin: '#11141A',
  obstaclePin: '#76603F',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Readonly<Record<ColorName, string>>;

export const darkPalette: Palette = {
  text: '#F2F4F8',
  textSecondary: '#9AA3B2',
  page: '#0F1217',
  card: '#1B1F27',
  panel: '#1B1F27D9',
  panelBorder: '#FFFFFF14',
  field: '#282D38',
  control: '#282D38',
  selectedSegment: '#454C5B',
  separator: '#2A2F3A',
  handle: '#4A5160',
  scrim: '#000000A6',
  inverse: '#F2F4F8',
  onInverse: '#11141A',
  inverseAccent: '#125BD9',

  accent: '#5C9BFF',
  accentTint: '#1D2B44',
  onAccent: '#07142B',
  accentContainer: '#203352',
  onAccentContainer: '#8DB8FF',

  closes: '#3DCB74',
  closesText: '#3DCB74',
  closesTint: '#17301F',
  onCloses: '#04200F',
  marginal: '#FFB52E',
  marginalText: '#FFB52E',
  marginalTint: '#382B10',
  onMarginal: '#241700',
  fails: '#FF7468',
  failsText: '#FF7468',
  failsTint: '#3A1D1C',
  onFails: '#2B0603',
  failsContainer: '#47211F',
  onFailsContainer: '#FF9188',

  terrain: '#B39B7A',
  clutter: '#7FB08C',
  mapBackground: '#1D222A',
  statusBarScrim: '#0F1217B3',
  statusBarScrimEnd: '#0F121700',
  pin: '#1565F0',
  pinBorder: '#FFFFFF',
  cursorPin: '#11141A',
  obstaclePin: '#76603F',
};

/** The initial map colours. The user can change each in Settings. */
export const defaultMapColors = {
  outlineColor: '#2447C5',
  heatLowColor: '#3DD6F5',
  heatHighColor: '#7C1FE0',
} as const;

/** The colours that the picker in Settings offers with one tap. */
export const mapColorSwatches = [
  { name: 'cyan', color: '#3DD6F5' },
  { name: 'teal', color: '#0F9F91' },
  { name: 'blue', color: '#2447C5' },
  { name: 'violet', color: '#7C1FE0' },
  { name: 'pink', color: '#E0339B' },
  { name: 'yellow', color: '#FDE047' },
] as const;

/** Tell sites apart on a light or a dark map. The first is the transmitter's, and none is the colour of a verdict. */
export const siteColors = [
  lightPalette.pin,
  '#E0339B',
  '#00989E',
  '#9B5CF6',
  '#A9713A',
  '#7A8394',
  '#E77FCB',
  '#2FB8F0',
] as const;

export const shadows = {
  panel: '0px 1px 2px #11141A14, 0px 8px 24px #11141A1A',
  control: '0px 1px 3px #11141A24',
  pin: '0px 2px 8px #11141A59',
} as const;

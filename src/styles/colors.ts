const DARK_COLORS = {
  screenBackground: '#0C0E14',
  screenBackgroundClear: '#0C0E1400',
  sheetBackground: '#141720',
  fieldBackground: '#1C202C',
  cardBackground: '#FFFFFF0F',
  sliderTrack: '#FFFFFF1F',
  liftedBackground: '#292F3E',
  controlBackground: '#FFFFFF14',
  headerControlBackground: '#FFFFFF14',
  barBackground: '#20242FE6',
  opaqueBarBackground: '#1E222DFA',
  border: '#FFFFFF14',
  cardBorder: '#FFFFFF00',
  inactiveTick: '#586075',
  primaryText: '#F4F1EC',
  secondaryText: '#A9AEBB',
  tertiaryText: '#9399A8',
  accentText: '#FFB057',
  accentFill: '#FFB057',
  onAccentText: '#0C0E14',
  accentTint: '#FF94292B',
  errorText: '#FF8593',
  errorTint: '#FF85931F',
  errorFill: '#C2334D',
  onErrorText: '#FFFFFF',
  successText: '#7AD9A5',
  thumb: '#FFFFFF',
  scrim: '#00000085',
  shadow: '#00000073',
  headerGradientStart: '#8A3410A6',
  headerGradientMiddle: '#5A1C3C52',
  headerGradientEnd: '#5A1C3C00',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

const LIGHT_COLORS: Colors = {
  screenBackground: '#FFFFFF',
  screenBackgroundClear: '#FFFFFF00',
  sheetBackground: '#FAF7F3',
  fieldBackground: '#F3EFE9',
  cardBackground: '#FFFFFF',
  sliderTrack: '#EAE4DC',
  liftedBackground: '#EAE4DC',
  controlBackground: '#5A32080F',
  headerControlBackground: '#FFFFFFC2',
  barBackground: '#FFFFFFEB',
  opaqueBarBackground: '#FFFFFFFA',
  border: '#2A1A0A17',
  cardBorder: '#2A1A0A17',
  inactiveTick: '#B9B0A3',
  primaryText: '#1A1611',
  secondaryText: '#5C564E',
  tertiaryText: '#69635A',
  accentText: '#964200',
  accentFill: '#BA5200',
  onAccentText: '#FFFFFF',
  accentTint: '#F58A1F2B',
  errorText: '#B3203A',
  errorTint: '#B3203A17',
  errorFill: '#C2334D',
  onErrorText: '#FFFFFF',
  successText: '#17693F',
  thumb: '#FFFFFF',
  scrim: '#00000052',
  shadow: '#4A2A0A29',
  headerGradientStart: '#FFCF9EC7',
  headerGradientMiddle: '#FFDFC252',
  headerGradientEnd: '#FFDFC200',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

/** For content on darkened artwork, in both themes: the player and a collection's header. */
export const ARTWORK_THEME: Theme = {
  isDark: true,
  colors: {
    ...DARK_COLORS,
    primaryText: '#FFFFFF',
    secondaryText: '#FFFFFFD1',
    tertiaryText: '#FFFFFFD1',
    controlBackground: '#FFFFFF1F',
    headerControlBackground: '#0C0E1473',
    sliderTrack: '#FFFFFF33',
  },
};

import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not select a custom font by weight. */
export const FONT_FAMILIES = {
  300: 'Inter_300Light',
  400: 'Inter_400Regular',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
} as const;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof FONT_FAMILIES,
  letterSpacing = 0,
): TextStyle {
  return { fontSize, lineHeight, letterSpacing, fontFamily: FONT_FAMILIES[weight] };
}

export const TEXT_STYLES = {
  alarmClock: createTextStyle(96, 112, 700, -2),
  bedsideClock: createTextStyle(84, 104, 300, -4),
  bedsideValue: createTextStyle(32, 40, 300, -1),
  dialValue: createTextStyle(64, 68, 700, -2.5),
  wheelSelected: createTextStyle(52, 62, 700, -1),
  wheelNeighbour: createTextStyle(32, 38, 400, -1),
  largeTitle: createTextStyle(32, 38, 800, -0.9),
  lyric: createTextStyle(28, 34, 800, -0.7),
  title: createTextStyle(24, 30, 800, -0.6),
  sheetTitle: createTextStyle(22, 28, 700, -0.5),
  heading: createTextStyle(18, 24, 700, -0.35),
  button: createTextStyle(16, 20, 700, -0.2),
  rowTitle: createTextStyle(16, 21, 600, -0.25),
  callout: createTextStyle(16, 23, 400, -0.2),
  label: createTextStyle(14, 18, 600, -0.15),
  body: createTextStyle(14, 20, 400),
  chip: createTextStyle(13, 18, 600, -0.1),
  subtitle: createTextStyle(13, 18, 400, -0.05),
  caption: createTextStyle(12, 16, 600),
  micro: createTextStyle(11, 14, 600),
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Has no line height, which would shift the text of an iOS input off centre. */
export const INPUT_TEXT_STYLE: TextStyle = {
  ...TEXT_STYLES.callout,
  lineHeight: undefined,
  flex: 1,
  minWidth: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

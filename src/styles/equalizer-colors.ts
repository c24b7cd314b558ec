import { DARK_THEME, LIGHT_THEME, type Theme } from './colors';

function createMutedTheme({ isDark, colors }: Theme, thumb: string): Theme {
  return {
    isDark,
    colors: { ...colors, accentFill: colors.tertiaryText, accentText: colors.secondaryText, thumb },
  };
}

const MUTED_DARK_THEME = createMutedTheme(DARK_THEME, DARK_THEME.colors.secondaryText);
const MUTED_LIGHT_THEME = createMutedTheme(LIGHT_THEME, LIGHT_THEME.colors.thumb);

/** Returns `theme` with a grey accent, for controls that do not affect the sound at present. */
export function getMutedTheme(theme: Theme): Theme {
  return theme.isDark ? MUTED_DARK_THEME : MUTED_LIGHT_THEME;
}

interface EqualizerColors {
  curveFill: string;
  thumbMark: string;
  knobTop: string;
  knobBottom: string;
  controlShadow: string;
}

export function getEqualizerColors(theme: Theme): EqualizerColors {
  const isMuted = theme === getMutedTheme(theme);
  return {
    curveFill: isMuted ? theme.colors.tertiaryText : '#FFA03D',
    thumbMark: isMuted ? '#394053' : '#BA5200',
    knobTop: theme.isDark ? '#394053' : '#FFFFFF',
    knobBottom: theme.isDark ? '#20242F' : '#EAE4DC',
    controlShadow: '#0000002B',
  };
}

import memoize from 'lodash/memoize';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeContext } from '@/providers/theme-context';
import type { Colors, Theme } from '@/styles/colors';

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that uses theme colours. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(createStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}

import { createContext } from 'react';

import { DARK_THEME, type Theme } from '@/styles/colors';

/** Provide it again around a surface that has fixed colours, such as the player. */
export const ThemeContext = createContext<Theme>(DARK_THEME);

import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useBackButton } from '@/hooks/use-back-button';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { COMPACT_FONT_SCALE, INSETS, RADII, SIZES } from '@/styles/metrics';
import { INPUT_TEXT_STYLE } from '@/styles/typography';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const clearText = props.value === '' ? null : () => props.onChangeText('');

  useBackButton(clearText);
  // The keyboard would stay above a sheet that is opened from the results.
  useFocusEffect(useCallback(() => () => inputRef.current?.blur(), []));

  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        returnKeyType="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accentFill}
        style={styles.input}
        {...props}
      />
      {clearText && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="secondaryText"
          label="Clear search"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: INSETS.screen,
    marginVertical: 5,
    paddingLeft: 14,
    borderRadius: RADII.capsule,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.headerControlBackground,
  },
  input: { ...INPUT_TEXT_STYLE, minHeight: SIZES.touchTarget, color: colors.primaryText },
}));

import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Keyboard, Platform, TextInput, type TextInputProps, View } from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { RADII, SIZES } from '@/styles/metrics';
import { INPUT_TEXT_STYLE } from '@/styles/typography';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { InlineError } from './inline-error';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  icon?: IconName;
  errorMessage?: string | null;
  trailing?: ReactNode;
}

export function TextField({
  label,
  icon,
  errorMessage,
  trailing,
  autoFocus,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Android reports only a keyboard that opens, so a sheet would stay under one that is already open.
  const canAutoFocus = Platform.OS !== 'android' || !Keyboard.isVisible();
  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <View
        style={[styles.field, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
      >
        {icon && <Icon name={icon} color="secondaryText" />}
        <TextInput
          aria-label={label}
          autoFocus={autoFocus && canAutoFocus}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.tertiaryText}
          selectionColor={colors.accentFill}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...props}
        />
        {trailing}
      </View>
      {errorMessage ? <InlineError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 8 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 15,
    paddingRight: 4,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.fieldBackground,
  },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.errorText },
  input: { ...INPUT_TEXT_STYLE, minHeight: SIZES.button - 3, color: colors.primaryText },
}));

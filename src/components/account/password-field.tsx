import { type ReactElement, useState } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { type Credentials, MIN_PASSWORD_LENGTH } from '@/domain/account/credentials';

interface PasswordFieldProps {
  control: Control<Credentials>;
  isNewPassword?: boolean;
  onSubmit(): void;
}

export function PasswordField({
  control,
  isNewPassword,
  onSubmit,
}: PasswordFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Controller
      control={control}
      name="password"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label="Password"
          icon="lock-closed-outline"
          placeholder={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNewPassword ? 'new-password' : 'current-password'}
          returnKeyType="go"
          value={field.value}
          errorMessage={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={onSubmit}
          trailing={
            <IconButton
              icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
              color="secondaryText"
              label={isVisible ? 'Hide password' : 'Show password'}
              onPress={() => setIsVisible(!isVisible)}
            />
          }
        />
      )}
    />
  );
}

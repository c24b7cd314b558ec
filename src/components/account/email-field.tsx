import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';
import type { Credentials } from '@/domain/account/credentials';

interface EmailFieldProps {
  control: Control<Credentials>;
  returnKeyType: 'next' | 'send';
  onSubmit(): void;
}

export function EmailField({ control, returnKeyType, onSubmit }: EmailFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name="email"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label="Email"
          icon="mail-outline"
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          textContentType="username"
          returnKeyType={returnKeyType}
          submitBehavior="submit"
          value={field.value}
          errorMessage={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={onSubmit}
        />
      )}
    />
  );
}

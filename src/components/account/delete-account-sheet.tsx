import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { closeScreen } from '@/components/ui/navigation';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { type Credentials, passwordConfirmationSchema } from '@/domain/account/credentials';
import { useStores, useStoreState } from '@/hooks/use-app';

import { PasswordField } from './password-field';
import { showAuthFailure } from './show-auth-failure';

export function DeleteAccountSheet(): ReactElement {
  const { deleteAccount } = useStores().accountStore.getState();
  const isSignedIn = useStoreState('accountStore', (state) => state.user !== null);
  const isFocused = useIsFocused();
  const { control, formState, handleSubmit, setError } = useForm<Credentials>({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitting } = formState;

  useEffect(() => {
    if (!isSignedIn && isFocused) closeScreen();
  }, [isSignedIn, isFocused]);

  async function requestDeletion({ password }: Credentials): Promise<void> {
    const failureReason = await deleteAccount(password);
    if (failureReason) showAuthFailure(setError, failureReason);
  }

  return (
    <Sheet
      title="Delete your account?"
      closeLabel="Cancel"
      footer={
        <Button
          variant="destructive"
          label="Delete account and cloud files"
          isBusy={isSubmitting}
          onPress={() => void handleSubmit(requestDeletion)()}
        />
      }
    >
      <SheetScrollView>
        <AppText variant="callout" color="secondaryText">
          Your cloud files, their downloads and your favourite stations will be deleted for good.
          Music that you imported stays on this phone, and you can restore Premium on a new account.
        </AppText>
        <PasswordField control={control} onSubmit={Keyboard.dismiss} />
        {errors.root?.message ? <InlineError message={errors.root.message} /> : null}
      </SheetScrollView>
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { TextButton } from '@/components/ui/text-button';
import type { Credentials } from '@/domain/account/credentials';
import { useStores } from '@/hooks/use-app';

import { EmailField } from './email-field';
import { PasswordField } from './password-field';
import { showAuthFailure } from './show-auth-failure';
import { SIGN_IN_MODES, type SignInMode } from './sign-in-modes';
import { LabelledDivider } from './sign-in-parts';

interface SignInFormProps {
  mode: SignInMode;
  onModeChange(mode: SignInMode): void;
}

export function SignInForm({ mode, onModeChange }: SignInFormProps): ReactElement {
  const { accountStore, toastStore } = useStores();
  const { draftEmail, setDraftEmail } = accountStore.getState();
  const { schema, submitLabel, alternative } = SIGN_IN_MODES[mode];
  const { control, formState, getValues, handleSubmit, reset, setError, setFocus } =
    useForm<Credentials>({
      resolver: zodResolver(schema),
      defaultValues: { email: draftEmail, password: '' },
    });
  const { errors, isSubmitting } = formState;
  const hasPassword = mode !== 'resetPassword';

  useEffect(() => () => setDraftEmail(getValues('email')), [getValues, setDraftEmail]);

  function changeMode(nextMode: SignInMode): void {
    reset(getValues());
    onModeChange(nextMode);
  }

  async function sendCredentials(credentials: Credentials): Promise<void> {
    const failureReason = await accountStore.getState()[mode](credentials);
    if (failureReason) return showAuthFailure(setError, failureReason);
    if (mode !== 'resetPassword') return;
    toastStore.getState().showToast('If that email has an account, a reset link is on its way.');
    changeMode('signIn');
  }

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(sendCredentials)();
  }

  return (
    <>
      <EmailField
        control={control}
        returnKeyType={hasPassword ? 'next' : 'send'}
        onSubmit={hasPassword ? () => setFocus('password') : submitForm}
      />
      {hasPassword && (
        <PasswordField
          control={control}
          isNewPassword={mode === 'createAccount'}
          onSubmit={submitForm}
        />
      )}
      {errors.root?.message ? <InlineError message={errors.root.message} /> : null}
      {mode === 'signIn' && (
        <TextButton
          isCompact
          label="Forgot password?"
          style={styles.resetLink}
          onPress={() => changeMode('resetPassword')}
        />
      )}
      <Button
        label={submitLabel}
        isBusy={isSubmitting}
        style={styles.submit}
        onPress={submitForm}
      />
      <LabelledDivider label={alternative.prompt} />
      <Button
        variant="secondary"
        label={SIGN_IN_MODES[alternative.mode].title}
        disabled={isSubmitting}
        onPress={() => changeMode(alternative.mode)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginTop: -10, marginBottom: -18 },
  submit: { marginTop: 10 },
});

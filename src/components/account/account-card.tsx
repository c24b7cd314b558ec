import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { TextButton } from '@/components/ui/text-button';
import type { LabelledAction } from '@/components/ui/touchable';
import { useServices, useStores, useStoreState } from '@/hooks/use-app';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { DARK_THEME } from '@/styles/colors';
import { GAPS, INSETS, RADII } from '@/styles/metrics';
import { AVATAR_GRADIENT } from '@/styles/premium';

const AVATAR_SIZE = 44;

interface AccountSummaryProps {
  avatar: ReactNode;
  title: string;
  subtitle: string;
  action?: LabelledAction;
}

function AccountSummary({ avatar, title, subtitle, action }: AccountSummaryProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      {!hasLargeText && avatar}
      <View accessible style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        <AppText variant="subtitle" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
      {action && <TextButton isCompact {...action} style={styles.action} />}
    </Card>
  );
}

function InitialAvatar({ email }: { email: string }): ReactElement {
  return (
    <LinearGradient aria-hidden colors={AVATAR_GRADIENT} style={styles.avatar}>
      <AppText variant="heading" allowFontScaling={false} style={styles.initial}>
        {email.charAt(0).toUpperCase()}
      </AppText>
    </LinearGradient>
  );
}

export function AccountCard(): ReactElement {
  const { isConfigured } = useServices().authService;
  const { accountStore, downloadStore, uploadStore } = useStores();
  const user = useStoreState('accountStore', (state) => state.user);
  const isPremium = useStoreState('entitlementStore', (state) => state.premium);

  function requestSignOut(): void {
    const hasTransfers = uploadStore.getState().jobs.size + downloadStore.getState().jobs.size > 0;
    if (hasTransfers) router.push('/sign-out');
    else void accountStore.getState().signOut();
  }

  if (user) {
    return (
      <AccountSummary
        avatar={<InitialAvatar email={user.email} />}
        title={user.email}
        subtitle={isPremium ? 'Premium plan' : 'Free plan'}
        action={{ label: 'Sign out', onPress: requestSignOut }}
      />
    );
  }
  const avatar = <IconTile icon="person" size={AVATAR_SIZE} radius={RADII.capsule} />;
  if (!isConfigured) {
    return (
      <AccountSummary
        avatar={avatar}
        title="Accounts aren’t available"
        subtitle="This version isn’t connected to a server."
      />
    );
  }
  return (
    <AccountSummary
      avatar={avatar}
      title="Not signed in"
      subtitle="For cloud and Premium"
      action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: INSETS.card, paddingVertical: 11 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.row },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  initial: { color: DARK_THEME.colors.onAccentText },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  action: { justifyContent: 'flex-start' },
});

import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import type { LabelledAction } from '@/components/ui/touchable';
import type { ReadinessCheck } from '@/domain/alarm/readiness';
import { parseTimeOfDay } from '@/domain/clock/time-of-day';
import { useServices, useStoreState } from '@/hooks/use-app';
import { createStylesHook } from '@/hooks/use-theme';
import { checkAlarmSource } from '@/services/alarm/check-alarm-source';
import type { AlarmState } from '@/stores/alarm/alarm-state';
import { INSETS } from '@/styles/metrics';

import { ReadinessLine } from './readiness-line';

const CONSEQUENCE = 'so the alarm rings only while Duskdial is running';
const RUNNING_NOTE =
  'Duskdial must stay open, or keep playing in the background, for the alarm to ring.';
const VOLUME_NOTE = 'The alarm uses your phone’s media volume, so don’t leave that muted.';
const DISTANT_ALARM_NOTE = 'The alarm is more than 12 hours away. Open Duskdial again at bedtime.';

const BEDSIDE_ACTION = { label: 'Bedside clock', onPress: () => router.replace('/bedside') };

const NOTIFICATION_CHECKS: Record<AlarmState['notificationStatus'], ReadinessCheck> = {
  granted: { result: 'passed', text: 'Notifications are allowed' },
  undetermined: { result: 'failed', text: `Notifications aren’t allowed yet, ${CONSEQUENCE}` },
  denied: { result: 'failed', text: `Notifications are off, ${CONSEQUENCE}` },
  failed: { result: 'failed', text: `The notification couldn’t be set, ${CONSEQUENCE}` },
};

function useSourceChecks(): ReadinessCheck[] {
  const services = useServices();
  const sourceRef = useStoreState('alarmStore', (state) => state.sourceRef);
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const { data, isError } = useQuery({
    queryKey: ['alarmSourceChecks', sourceRef, isOnline],
    queryFn: () => checkAlarmSource(services, sourceRef, isOnline),
    // A result from an earlier visit says nothing about tonight.
    gcTime: 0,
  });
  if (!sourceRef) return [];
  if (isError) return [{ result: 'failed', text: 'Your playlists couldn’t be read' }];
  return data ?? [{ result: 'pending', text: `Checking the ${sourceRef.kind}…` }];
}

function useNotificationAction(): LabelledAction | undefined {
  const { logger } = useServices();
  const { notificationStatus, requestNotificationPermission } = useStoreState(
    'alarmStore',
    (state) => state,
  );
  switch (notificationStatus) {
    case 'undetermined':
      return { label: 'Allow notifications', onPress: () => void requestNotificationPermission() };
    case 'denied':
      return { label: 'Open Settings', onPress: () => void openSettings().catch(logger.logError) };
    default:
      return undefined;
  }
}

function getTitle({ enabled, time }: AlarmState, checks: ReadinessCheck[]): string {
  if (!enabled || checks.some(({ result }) => result !== 'passed')) return 'Before you sleep';
  return parseTimeOfDay(time).hour < 12 ? 'Ready for the morning' : 'Ready to ring';
}

export function ReadinessCard(): ReactElement {
  const styles = useStyles();
  const alarm = useStoreState('alarmStore', (state) => state);
  const notificationCheck = NOTIFICATION_CHECKS[alarm.notificationStatus];
  const notificationAction = useNotificationAction();
  const sourceChecks = useSourceChecks();
  const isDistant = alarm.enabled && alarm.lockScreenText === null;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="rowTitle" style={styles.title}>
        {getTitle(alarm, [notificationCheck, ...sourceChecks])}
      </AppText>
      <ReadinessLine {...notificationCheck} action={notificationAction} />
      {sourceChecks.map((check) => (
        <ReadinessLine key={check.text} {...check} />
      ))}
      <View style={styles.divider} />
      {isDistant && <ReadinessLine result="note" text={DISTANT_ALARM_NOTE} />}
      <ReadinessLine result="note" text={RUNNING_NOTE} action={BEDSIDE_ACTION} />
      <ReadinessLine result="note" text={VOLUME_NOTE} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 4, paddingHorizontal: INSETS.card, paddingVertical: 13 },
  title: { marginBottom: 2 },
  divider: { height: 1, marginVertical: 6, backgroundColor: colors.border },
}));

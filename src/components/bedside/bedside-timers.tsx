import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ClockDigits } from '@/components/clock/clock-digits';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { getNextRingTime } from '@/domain/alarm/fire-times';
import { formatLocalTime, formatTimeUntil } from '@/domain/clock/format-time';
import type { Clock } from '@/domain/clock/local-time';
import { formatPlaybackTime } from '@/domain/text/format';
import { useStoreState } from '@/hooks/use-app';
import { createStylesHook } from '@/hooks/use-theme';
import { COMPACT_FONT_SCALE, INSETS } from '@/styles/metrics';

function TimerValue({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="bedsideValue" isTabular allowFontScaling={false}>
      {text}
    </AppText>
  );
}

interface TimerColumnProps {
  icon: IconName;
  title: string;
  detail?: string;
  children: ReactNode;
}

function TimerColumn({ icon, title, detail, children }: TimerColumnProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.column}>
      <View style={styles.title}>
        <Icon name={icon} size={15} color="secondaryText" />
        <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
      </View>
      {children}
      <AppText variant="subtitle" color="secondaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {detail}
      </AppText>
    </View>
  );
}

export function BedsideTimers({ clock }: { clock: Clock }): ReactElement {
  const styles = useStyles();
  const ringAt = useStoreState('alarmStore', getNextRingTime);
  const isSnoozed = useStoreState('alarmStore', (state) => state.snoozedUntil !== null);
  const endsAt = useStoreState('sleepStore', (state) => state.endsAt);
  return (
    <View style={styles.timers}>
      <TimerColumn
        icon="alarm-outline"
        title={isSnoozed ? 'Snoozed until' : 'Next alarm'}
        detail={ringAt === null ? undefined : formatTimeUntil(ringAt, clock)}
      >
        {ringAt === null ? (
          <TimerValue text="Off" />
        ) : (
          <ClockDigits variant="bedsideValue" timeMs={ringAt} settings={clock} />
        )}
      </TimerColumn>
      <View style={styles.divider} />
      <TimerColumn
        icon="moon-outline"
        title="Sleep timer"
        detail={endsAt === null ? undefined : `ends at ${formatLocalTime(endsAt, clock)}`}
      >
        <TimerValue text={endsAt === null ? 'Off' : formatPlaybackTime(endsAt - clock.nowMs)} />
      </TimerColumn>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  timers: { flexDirection: 'row', paddingHorizontal: INSETS.screen },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  divider: { width: 1, backgroundColor: colors.border },
}));

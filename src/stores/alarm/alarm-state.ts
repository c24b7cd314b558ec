import { type Alarm, DEFAULT_ALARM } from '@/domain/alarm/alarm';
import type { NotificationPermission } from '@/services/alarm/alarm-notifier';
import type { NetworkStore } from '@/stores/network/network-store';
import type { PlayerStore } from '@/stores/player/player-store';
import type { SleepStore } from '@/stores/sleep/sleep-store';

/** The chosen source, the first playlist in place of a station, or the built-in tone. */
export type AlarmSound = 'source' | 'fallback' | 'tone';

export interface Ringing {
  startedAt: number;
  sound: AlarmSound;
  /** True from the moment that any sound has produced audio. */
  hasAudio: boolean;
}

export interface AlarmState extends Alarm {
  ringing: Ringing | null;
  /** The alarm that last passed without ringing, until the alarm next rings or is rescheduled. */
  missedAt: number | null;
  /** Non-null while the alarm rings, or it or its snooze is due within 12 hours. */
  lockScreenText: string | null;
  /** `failed`: the system refused to schedule the notifications. */
  notificationStatus: NotificationPermission | 'failed';
}

export interface AlarmStateAccess {
  getState(): AlarmState;
  setState(changes: Partial<AlarmState>): void;
}

export interface AlarmDependencies {
  networkStore: NetworkStore;
  playerStore: PlayerStore;
  sleepStore: SleepStore;
}

export const INITIAL_ALARM_STATE: AlarmState = {
  ...DEFAULT_ALARM,
  ringing: null,
  missedAt: null,
  lockScreenText: null,
  notificationStatus: 'undetermined',
};

import { getMinutesUntil } from '@/domain/clock/format-time';
import { useStoreState } from '@/hooks/use-app';
import { useClock } from '@/hooks/use-clock';

/** Returns null while the sleep timer is off. */
export function useRemainingMinutes(): number | null {
  const endsAt = useStoreState('sleepStore', (state) => state.endsAt);
  const clock = useClock(endsAt === null ? 'minute' : 'second');
  return endsAt === null ? null : getMinutesUntil(endsAt, clock);
}

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import noop from 'lodash/noop';

/** Confirms a committed action. It rejects only on a phone that cannot vibrate. */
export function triggerHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}

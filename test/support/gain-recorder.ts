import type { TestApp } from './test-app';

/** Replaces a gain parameter of the graph with one whose `value` follows the fake scheduler. */
export function recordGain({ context }: TestApp, nodeName: 'sleepGain' | 'alarmGain') {
  let events = [{ time: 0, value: 1, isRamp: false }];

  function getValueAt(time: number) {
    const previous = events.findLast((event) => event.time <= time)!;
    const next = events.find((event) => event.time > time);
    if (!next?.isRamp) return previous.value;
    const progress = (time - previous.time) / (next.time - previous.time);
    return previous.value + progress * (next.value - previous.value);
  }

  const gain = {
    get value() {
      return getValueAt(context.audioGraph.context.currentTime);
    },
    /** The value after every scheduled ramp. */
    get finalValue() {
      return getValueAt(Infinity);
    },
    setValueAtTime: (value: number, time: number) => events.push({ time, value, isRamp: false }),
    linearRampToValueAtTime: (value: number, time: number) =>
      events.push({ time, value, isRamp: true }),
    cancelAndHoldAtTime(time: number) {
      events = [{ time, value: getValueAt(time), isRamp: false }];
    },
  };
  Object.defineProperty(context.audioGraph[nodeName], 'gain', { value: gain });
  return gain;
}

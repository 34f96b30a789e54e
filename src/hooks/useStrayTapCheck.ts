import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { device } from '../services/DeviceService';

const doubleTapMs = 400;

let last = { control: '', x: 0, y: 0, time: 0 };

/** Tells the second half of a double tap when it lands on a control that the first half has just brought under the finger. */
export function useStrayTapCheck(): (event: GestureResponderEvent | undefined) => boolean {
  const control = useId();
  return (event) => {
    // A press from a screen reader or a key has no place.
    if (!event?.nativeEvent.pageX) return false;
    const tap = { control, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, time: event.timeStamp };
    const stray = control !== last.control && tap.time - last.time < doubleTapMs && Math.hypot(tap.x - last.x, tap.y - last.y) <= device.doubleTapReach;
    last = tap;
    return stray;
  };
}

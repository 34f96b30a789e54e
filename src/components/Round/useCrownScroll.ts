import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, Platform } from 'react-native';
import { device } from '../../services/DeviceService';

/** For this long after a turn, scroll events still report where earlier turns led, so the next turn builds on the last target. */
const turnLagMs = 150;

export interface CrownScroll {
  scrollY: Animated.Value;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Follows a column's scroll position, and moves it with the crown while its page is the top one. */
export function useCrownScroll(maximum: number, scrollTo: (y: number) => void): CrownScroll {
  const navigation = use(NavigationContext);
  const position = useRef({ reported: 0, target: 0, turnedAt: Number.NEGATIVE_INFINITY });
  const [scroll] = useState((): CrownScroll => {
    const scrollY = new Animated.Value(0);
    const listener = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
      position.current.reported = nativeEvent.contentOffset.y;
    };
    return { scrollY, onScroll: Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], { useNativeDriver: Platform.OS !== 'web', listener }) };
  });

  function turn(dp: number): void {
    if (navigation?.isFocused() === false) return;
    const { reported, target, turnedAt } = position.current;
    const now = performance.now();
    const next = Math.max(0, Math.min(maximum, (now - turnedAt < turnLagMs ? target : reported) + dp));
    position.current = { reported, target: next, turnedAt: now };
    scrollTo(next);
  }
  useEffect(() => device.onCrown(turn));

  return scroll;
}

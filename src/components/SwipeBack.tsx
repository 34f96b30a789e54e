import { type FC, type PropsWithChildren, useMemo, useState } from 'react';
import { Animated, PanResponder, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { goBack } from '../navigation';

const slop = 12;
/** A swipe counts once it has crossed this share of the screen, or ends as a flick (dp per ms). */
const farEnough = 0.3;
const fastEnough = 0.5;

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** A swipe to the right, begun anywhere, goes back. The stack's own gesture knows no first page and does not run in a browser. */
export const SwipeBack: FC<PropsWithChildren> = ({ children }) => {
  const { width } = useTheme().layout;
  const [translateX] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => dx > slop && dx > Math.abs(dy) * 2,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove(_event, { dx }) {
        translateX.setValue(Math.max(0, dx));
      },
      onPanResponderRelease(_event, { dx, vx }) {
        translateX.setValue(0);
        if (dx > width * farEnough || (dx > slop && vx > fastEnough)) goBack();
      },
      onPanResponderTerminate() {
        translateX.setValue(0);
      },
    }), [translateX, width]);

  return <Animated.View style={[styles.fill, { transform: [{ translateX }] }]} {...panHandlers}>{children}</Animated.View>;
};

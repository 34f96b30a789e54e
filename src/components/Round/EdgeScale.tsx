import { type FC, type PropsWithChildren, useMemo } from 'react';
import { Animated } from 'react-native';
import { useTheme } from 'styled-components/native';

/** By distance from the middle of the screen, in radii: the scale that keeps a full-width row inside the circle. */
const stops = [
  { distance: 0.16, scale: 1, opacity: 1 },
  { distance: 0.55, scale: 0.82, opacity: 0.95 },
  { distance: 0.8, scale: 0.64, opacity: 0.8 },
  { distance: 1.15, scale: 0.5, opacity: 0.3 },
];
const belowThenAbove = [...stops.map((stop) => ({ ...stop, side: -1 })).reverse(), ...stops.map((stop) => ({ ...stop, side: 1 }))];

export interface EdgeScaleProps {
  scrollY: Animated.Value;
  /** Where the item lies in the scrolling content. */
  top: number;
  height: number;
}

/** Shrinks and fades a list item toward the edge of a round screen. */
export const EdgeScale: FC<PropsWithChildren<EdgeScaleProps>> = ({ scrollY, top, height, children }) => {
  const { layout } = useTheme();
  const style = useMemo(() => {
    if (!layout.round) return { height };
    const radius = layout.height / 2;
    // An item that can never come down to the middle counts as there while the list is at its top.
    const centredAt = Math.max(0, top + height / 2 - radius);
    const inputRange = belowThenAbove.map(({ distance, side }) => centredAt + side * distance * radius);
    const following = (value: (stop: (typeof belowThenAbove)[number]) => number) =>
      scrollY.interpolate({ inputRange, outputRange: belowThenAbove.map(value), extrapolate: 'clamp' });
    return {
      height,
      opacity: following(({ opacity }) => opacity),
      // Shrinking toward the middle of the screen keeps the gap to the next item even.
      transform: [{ translateY: following(({ scale, side }) => side * (1 - scale) * height / 2) }, { scale: following(({ scale }) => scale) }],
    };
  }, [scrollY, top, height, layout]);
  return <Animated.View style={style}>{children}</Animated.View>;
};

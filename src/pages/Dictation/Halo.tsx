import { type FC, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { cancelAnimation, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const beatMs = 700;

const styles = StyleSheet.create({ halo: { position: 'absolute', inset: 0, borderRadius: 999 } });

export const Halo: FC<{ color: string }> = ({ color }) => {
  const beat = useSharedValue(0);
  useEffect(() => {
    beat.set(withRepeat(withTiming(1, { duration: beatMs }), -1, true));
    return () => {
      cancelAnimation(beat);
    };
  }, [beat]);
  const breathing = useAnimatedStyle(() => ({ backgroundColor: color, opacity: 1 - beat.get() * 0.4, transform: [{ scale: 0.72 + beat.get() * 0.28 }] }));
  return <Animated.View testID='listening-indicator' style={[styles.halo, breathing]} />;
};

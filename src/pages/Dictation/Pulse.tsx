import { type FC, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { cancelAnimation, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { styled, useTheme } from 'styled-components/native';
import { Icon } from '../../components/Icon';

const size = 26;
const beatMs = 700;

const Box = styled.View`
  width: ${size}px;
  height: ${size}px;
  align-items: center;
  justify-content: center;
`;
const styles = StyleSheet.create({ halo: { position: 'absolute', width: size, height: size, borderRadius: size / 2 } });

const Halo: FC<{ color: string }> = ({ color }) => {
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

/** The microphone, with a halo that breathes for exactly as long as it is listening. */
export const Pulse: FC<{ active: boolean }> = ({ active }) => {
  const { colors } = useTheme();
  return (
    <Box>
      {active && <Halo color={colors.inversePrimary} />}
      <Icon name='mic' size={17} color={active ? colors.onPrimaryContainer : colors.outline} />
    </Box>
  );
};

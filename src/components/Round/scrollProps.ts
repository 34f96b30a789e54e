import type { ScrollViewProps } from 'react-native';

export const scrollProps = {
  scrollEventThrottle: 16,
  showsVerticalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} as const satisfies ScrollViewProps;

import type { ScrollViewProps } from 'react-native';
import type { Layout } from '../layout';

export const scrollProps = {
  scrollEventThrottle: 16,
  showsVerticalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} as const satisfies ScrollViewProps;

/** False for a column whose content is all in view before any scrolling. */
export function runsOffScreen(contentHeight: number, layout: Layout): boolean {
  return contentHeight - layout.bottom > layout.height - layout.top.buttons / 2;
}

import { type ComponentRef, type FC, type PropsWithChildren, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Animated, type ScrollView } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { gap, type Layout } from '../layout';
import { Screen } from '../Screen';
import { ScrollIndicator } from './ScrollIndicator';
import { scrollProps } from './scrollProps';
import { useCrownScroll } from './useCrownScroll';

const Content = styled.View<{ $top: number; $centred: boolean }>`
  padding: ${({ $top }) => $top}px ${({ theme }) => theme.layout.side}px ${({ theme }) => theme.layout.bottom}px;
  min-height: ${({ theme, $top, $centred }) => $centred ? theme.layout.height - $top + theme.layout.bottom : 0}px;
  justify-content: center;
  gap: ${gap}px;
`;

/** For items that must also fit near the top or bottom of the circle. */
export const Narrow = styled.View`
  align-self: center;
  width: ${({ theme }) => theme.layout.wide}px;
  gap: ${gap}px;
`;

export interface ColumnHandle {
  scrollTo(y: number): void;
  /** Scrolls until the last item lies `below` dp under the middle. */
  showEnd(below: number): void;
}

export interface RoundColumnProps {
  testID: string;
  /** What the first item is, which decides how far down it starts. */
  startsWith: keyof Layout['top'];
  /** Content that is shorter than the screen sits in its middle. */
  centred?: boolean;
  /** Drawn over the column; does not scroll. */
  overlay?: ReactNode;
  /** The content has been measured, for the first time or anew. */
  onResize?: () => void;
  ref?: Ref<ColumnHandle>;
}

/** A page of a few items of any height. For many rows there is `RoundList`. */
export const RoundColumn: FC<PropsWithChildren<RoundColumnProps>> = ({ testID, startsWith, centred = false, overlay, onResize, ref, children }) => {
  const { layout } = useTheme();
  const view = useRef<ComponentRef<typeof ScrollView>>(null);
  const [contentHeight, setContentHeight] = useState<number>();
  const measured = useRef(0);
  const maximum = (contentHeight ?? Number.POSITIVE_INFINITY) - layout.height;
  const scrollTo = (y: number): void => view.current?.scrollTo({ y, animated: false });
  const { scrollY, onScroll } = useCrownScroll(maximum, scrollTo);
  useImperativeHandle(ref, () => ({
    scrollTo,
    showEnd(below) {
      scrollTo(Math.max(0, measured.current - layout.height - below));
    },
  }));

  return (
    <Screen testID={testID}>
      <Animated.ScrollView
        ref={view}
        {...scrollProps}
        onScroll={onScroll}
        onContentSizeChange={(_width, height) => {
          measured.current = height;
          setContentHeight(height);
          onResize?.();
        }}
      >
        <Content $top={layout.top[startsWith]} $centred={centred}>{children}</Content>
      </Animated.ScrollView>
      {overlay}
      {contentHeight !== undefined && <ScrollIndicator scrollY={scrollY} contentHeight={contentHeight} />}
    </Screen>
  );
};

import { type FC, type PropsWithChildren, useEffect, useState } from 'react';
import { View } from 'react-native';

const doubleTapMs = 300;

/** Lets touches pass for a moment after it appears, so that the rest of a double tap on the page before cannot press it. */
export const Settling: FC<PropsWithChildren> = ({ children }) => {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setSettled, doubleTapMs, true);
    return () => {
      clearTimeout(timer);
    };
  }, []);
  return <View pointerEvents={settled ? 'auto' : 'none'}>{children}</View>;
};

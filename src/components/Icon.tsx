import Ionicons from '@expo/vector-icons/Ionicons';
import type { FC } from 'react';
import { styled } from 'styled-components/native';

export type IconName = keyof typeof Ionicons.glyphMap;

const Box = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`;

export interface IconProps {
  name: IconName;
  size: number;
  color: string;
  testID?: string;
}

/** Decoration only: the control around it carries the spoken label. The box keeps its size while the font loads. */
export const Icon: FC<IconProps> = ({ name, size, color, testID }) => (
  <Box $size={size} testID={testID} aria-hidden>
    <Ionicons name={name} size={size} color={color} />
  </Box>
);

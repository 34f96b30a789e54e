import { styled } from 'styled-components/native';

export const Screen = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.background};
`;

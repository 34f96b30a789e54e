import { styled } from 'styled-components/native';
import { touchSize } from './layout';
import { typeOf } from './Typography';

export const Field = styled.TextInput.attrs(({ theme }) => ({ cursorColor: theme.colors.primary, placeholderTextColor: theme.colors.onSurfaceVariant }))`
  ${typeOf('body')}
  min-height: ${touchSize}px;
  padding: 8px 10px;
  border-radius: 16px;
  color: ${({ theme }) => theme.colors.onSurface};
  background-color: ${({ theme }) => theme.colors.card};
`;

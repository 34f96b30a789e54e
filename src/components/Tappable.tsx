import type { ComponentProps, FC } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { withdrawOffer } from '../flows/notices';

export type TappableProps = Omit<ComponentProps<typeof TouchableRipple>, 'onPress' | 'theme' | 'ref'> & {
  'aria-label': string;
  onPress: () => unknown;
};

/** The base of every control: a role, a spoken label, and a ripple that shows the press. */
export const Tappable: FC<TappableProps> = ({ onPress, ...props }) => (
  <TouchableRipple
    role='button'
    borderless
    {...props}
    onPress={() => {
      withdrawOffer();
      onPress();
    }}
  />
);

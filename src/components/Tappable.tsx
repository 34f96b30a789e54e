import type { ComponentProps, FC } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { withdrawOffer } from '../flows/notices';

export type TappableProps = Omit<ComponentProps<typeof TouchableRipple>, 'onPress' | 'theme' | 'ref'> & {
  'aria-label': string;
  onPress: () => unknown;
};

/** After a turn of the crown, Android still measures a row at the smaller size it had near the edge, and would drop a press near its ends. */
const pressRetention = 60;

/** The base of every control: a role, a spoken label, and a ripple that shows the press. */
export const Tappable: FC<TappableProps> = ({ onPress, ...props }) => (
  <TouchableRipple
    role='button'
    borderless
    pressRetentionOffset={pressRetention}
    {...props}
    onPress={() => {
      withdrawOffer();
      onPress();
    }}
  />
);

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { dismissNotice } from '../flows/notices';

/** Hands a swipe back or the back button to `onBack`, in place of closing the page. `closePage` is not held up. */
export function useBackGuard(onBack: () => unknown): void {
  const navigation = useNavigation();
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      dismissNotice();
      onBack();
    }), [navigation, onBack]);
}

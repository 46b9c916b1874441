import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStores } from './useStores';

/** Routes Android's Back button to `onBack` while the calling screen is focused. */
export function useBackButton(onBack: () => void): void {
  const { phone } = useStores();
  const focused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => (focused ? phone.interceptBackButton(() => handleBack()) : undefined), [focused, phone]);
}

import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useRootNavigation} from './useRootNavigation';

/**
 * Closes the screen once `shouldClose` is true, then calls `onClosed`. It waits
 * for focus, because `goBack` removes the topmost screen, whichever one calls it.
 */
export function useAutoClose(shouldClose: boolean, onClosed?: () => void) {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const closeScreen = useEffectEvent(() => {
    navigation.goBack();
    onClosed?.();
  });

  useEffect(() => {
    if (shouldClose && isFocused) {
      closeScreen();
    }
  }, [shouldClose, isFocused]);
}

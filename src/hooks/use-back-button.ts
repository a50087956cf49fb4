import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `handle` is given, Android's back button calls it instead of leaving the screen. */
export function useBackButton(handle: (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!handle || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      handle();
      return true;
    });
    return () => listener.remove();
  }, [navigation, handle]);
}

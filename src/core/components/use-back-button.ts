import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

/**
 * Handles Android's Back button while the caller is mounted on the focused route. The caller
 * that mounted last has priority.
 */
export function useBackButton(onPress: () => void): void {
  // A new subscription for each `onPress` would change the priority.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPressRef.current();
          return true;
        }
      );
      return () => subscription.remove();
    }, [])
  );
}

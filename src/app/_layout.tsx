import { Stack } from 'expo-router';

import { usePalette } from '@/core/theme/use-theme';

export default function Layout() {
  const backgroundColor = usePalette().page;
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // A back swipe from anywhere would compete with the chart and the colour picker on iOS.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor },
      }}
    />
  );
}

import { Stack } from 'expo-router';

import { usePalette } from '@/core/theme/use-theme';

export default function Layout() {
  const backgroundColor = usePalette().page;
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}
    />
  );
}

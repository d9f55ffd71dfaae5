import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import type { AppServices } from '@/core/services/app-services';
import { fonts } from '@/core/theme/tokens';

import { AppProviders } from './app-providers';

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
};

void SplashScreen.preventAutoHideAsync();

/** The whole app. An entry point passes the services of its host. */
export function Root({ services }: { readonly services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // If the fonts fail to load, the app uses the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <ExpoRoot context={require.context('./app')} />
    </AppProviders>
  );
}

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LogbookContext } from '@/hooks/useLogbook';
import { useOpenLogbook } from '@/hooks/useOpenLogbook';
import type { Services } from '@/services';
import { color, font, size } from '@/theme';
import { LoadFailed } from './Trouble';

const FONTS = {
  [font.regular]: Inter_400Regular,
  [font.semibold]: Inter_600SemiBold,
  [font.bold]: Inter_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();
void SystemUI.setBackgroundColorAsync(color.page);

/** Holds the splash screen until the fonts and the log have loaded. */
export function Shell({ services, children }: { services: Services; children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { book, failure, retry } = useOpenLogbook(services);
  const ready = (fontsLoaded || fontError !== null) && (book !== null || failure !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <View role="main" style={styles.column}>
          {ready && book && <LogbookContext value={book}>{children}</LogbookContext>}
          {ready && failure && <LoadFailed failure={failure} onRetry={retry} />}
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: color.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
});

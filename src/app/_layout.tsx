import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { UnsavedBar } from '@/components/shell/StorageNotices';
import { Toaster } from '@/components/shell/Toaster';
import { color } from '@/theme';

export { Crashed as ErrorBoundary } from '@/components/shell/Crashed';

/** A deep link opens over the tabs, so Back always leads somewhere. */
export const unstable_settings = { anchor: '(tabs)' };

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.page } };

export default function RootLayout() {
  const still = useReducedMotion();
  const task = { animation: still ? 'none' : 'fade_from_bottom', animationDuration: 150 } as const;
  return (
    <ThemeProvider value={THEME}>
      <View style={styles.screens}>
        <Stack screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="editor" options={task} />
        </Stack>
        <Toaster />
      </View>
      <UnsavedBar />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

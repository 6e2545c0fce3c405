import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { Overlays } from '@/components/feedback/Overlays';
import { layout } from '@/components/ui/Layout';
import { filled } from '@/components/ui/looks';
import { PALETTES } from '@/constants/theme';
import { ColorsContext } from '@/hooks/useColors';
import { useProgress } from '@/lib/feedback/progress';
import { launch, shutDown } from '@/stores/lifecycle';
import { useSession } from '@/stores/session';
import { Navigator } from './Navigator';
import { TroubleScreen } from './startup/TroubleScreen';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  BebasNeue_400Regular,
  DMSans_400Regular,
  DMSans_500Medium,
  DMMono_400Regular,
  ...Feather.font,
};

export function Root() {
  const colors = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useSession((session) => session.ready);
  const trouble = useSession((session) => session.trouble);
  const language = useSession((session) => session.locale.language);
  // Updating or catching up a large book shows its progress before there is a screen.
  const working = useProgress(({ tasks }) => tasks.length > 0);
  const canShow = (fontsLoaded || fontError !== null) && (ready || working || trouble !== null);

  useEffect(() => {
    void launch();
    return shutDown;
  }, []);
  useEffect(() => {
    if (canShow) SplashScreen.hide();
  }, [canShow]);
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <GestureHandlerRootView style={[layout.fill, filled(colors.page)]}>
      <SafeAreaProvider>
        <ColorsContext value={colors}>
          <StatusBar style="auto" />
          {canShow && (
            // A new boundary for each state, so that a crash caused by a damaged file gives way to the screen that explains it.
            <ErrorBoundary key={trouble}>
              <Overlays>{trouble ? <TroubleScreen trouble={trouble} /> : ready && <Navigator />}</Overlays>
            </ErrorBoundary>
          )}
        </ColorsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

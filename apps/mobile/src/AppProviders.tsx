import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { textSizePreference, ToastProvider } from './components';
import { DeviceContext, useDevice, type Device } from './device';
import { CrashBoundary } from './features/crashReports';
import { essayOperations, MemoryDraftRecovery, RecordingRecovery } from './features/essays';
import { GuardianProvider } from './features/guardian';
import { MediaEviction } from './features/mediaEviction';
import { pdfUpload } from './features/pdf';
import { storyOperations } from './features/stories';
import { createI18n, DEFAULT_LANGUAGE, isLanguage } from './locales';
import { SessionProvider, uiLanguagePreference, usePreference } from './session';
import { SyncProvider, type SyncOperation } from './sync';
import { TextSizeContext } from './theme';

const syncOperations: SyncOperation[] = [...storyOperations, ...essayOperations, pdfUpload];

export interface AppEnvironment {
  device: Device;
  apiBaseUrl: string;
}

/** Everything that a screen needs besides a navigator. */
export function AppProviders({ device, apiBaseUrl, children }: AppEnvironment & { children: ReactNode }) {
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <SessionProvider apiBaseUrl={apiBaseUrl}>
              <ReadingPreferencesProvider>
                <CrashBoundary>
                  <SyncProvider operations={syncOperations}>
                    <ToastProvider>
                      <RecordingRecovery />
                      <MemoryDraftRecovery />
                      <MediaEviction />
                      <GuardianProvider>{children}</GuardianProvider>
                    </ToastProvider>
                  </SyncProvider>
                </CrashBoundary>
              </ReadingPreferencesProvider>
            </SessionProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}

/** Applies the UI language, which follows the phone until the user picks one, and the Senior text size. */
function ReadingPreferencesProvider({ children }: { children: ReactNode }) {
  const { localeProvider } = useDevice();
  const [chosenLanguage] = usePreference(uiLanguagePreference);
  const [textSize] = usePreference(textSizePreference);
  const language = chosenLanguage ?? localeProvider.getLanguageCodes().find(isLanguage) ?? DEFAULT_LANGUAGE;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <TextSizeContext value={textSize}>{children}</TextSizeContext>
    </I18nextProvider>
  );
}

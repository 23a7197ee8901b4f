import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguagePicker, Notice, ScreenStatusBar, Text } from '../../components';
import { useLanguage } from '../../locales';
import type { ScreenProps } from '../../routes';
import { Scene } from '../../scenes';
import { uiLanguagePreference, usePreference, useSession } from '../../session';
import { Mascot } from '../../sprites';
import { colors, layout, spacing, useIsLandscape, useIsWide } from '../../theme';
import { SocialSignInButtons } from '../socialSignIn';
import { EmailForm } from './EmailForm';

/** Keeps the button under the e-mail field above the keyboard too. */
const KEYBOARD_CLEARANCE = 120;
/** The scene's share of the screen when the form needs more than the rest. A lower one crops the characters. */
const MIN_SCENE_HEIGHT_RATIO = 0.36;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const isWide = useIsWide();
  const language = useLanguage();
  const [, setLanguage] = usePreference(uiLanguagePreference);
  const { hasExpired } = useSession();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isLandscape && styles.row]}
    >
      <ScreenStatusBar style="light" />
      <View
        style={[
          styles.hero,
          isLandscape ? styles.sideHero : styles.topHero,
          { minHeight: insets.top + height * MIN_SCENE_HEIGHT_RATIO },
        ]}
      >
        <Scene name="moonDinosaur" align="bottom" />
      </View>
      <View
        style={[
          styles.panel,
          isWide && styles.widePanel,
          isLandscape && styles.sidePanel,
          { marginBottom: insets.bottom },
        ]}
      >
        <View style={styles.brand}>
          <Mascot scale={2} />
          <Text variant="title" language="en" style={styles.appName}>
            {t('common:appName')}
          </Text>
        </View>
        <Text color="textMuted" align="center">
          {t('tagline')}
        </Text>
        <LanguagePicker value={language} onChange={(choice) => void setLanguage(choice)} />
        {hasExpired && <Notice tone="warning" message={t('sessionExpired')} />}
        <EmailForm onCodeSent={(request) => navigation.navigate('SignInCode', request)} />
        <SocialSignInButtons />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  hero: { backgroundColor: colors.night, borderColor: colors.outline, flexGrow: 1 },
  topHero: { borderBottomWidth: layout.outlineWidth },
  sideHero: { borderRightWidth: layout.outlineWidth },
  panel: { alignSelf: 'center', gap: spacing.md, maxWidth: layout.maxFormWidth, padding: layout.gutter, width: '100%' },
  widePanel: { gap: spacing.lg, paddingVertical: spacing.xxxl },
  sidePanel: { paddingHorizontal: spacing.xxxl, width: '40%' },
  brand: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, justifyContent: 'center' },
  appName: { fontSize: 36, lineHeight: 44 },
});

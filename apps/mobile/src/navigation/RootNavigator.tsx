import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountExportScreen } from '../features/accountExport';
import { SignInCodeScreen, WelcomeScreen } from '../features/auth';
import { ChildFormScreen, ChildListScreen } from '../features/children';
import { EssayCollectionFormScreen, EssayCollectionPdfScreen } from '../features/essayCollections';
import {
  EssayPdfScreen,
  EssayPlayerScreen,
  EssayScreen,
  MemoryRecorderScreen,
  NewEssayScreen,
} from '../features/essays';
import { FairyTalePlayerScreen, FairyTalesScreen } from '../features/fairyTales';
import { ChangePinScreen, GuardianVerificationScreen } from '../features/guardian';
import { VoiceSettingsScreen } from '../features/narration';
import { PhotosScreen } from '../features/photos';
import { DeleteAccountScreen, LicensesScreen, PrivacyScreen } from '../features/settings';
import {
  NewStoryScreen,
  StoryFromEssayScreen,
  StoryPdfScreen,
  StoryPlayerScreen,
  StoryScreen,
} from '../features/stories';
import { UnsentWorkScreen } from '../features/unsentWork';
import type { RootStackParamList } from '../routes';
import { useSession } from '../session';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe anywhere goes back by default, which would compete with the swipe that turns a page. */
const PAGED_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { userId } = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {userId === null ? (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ChildList" component={ChildListScreen} />
          <Stack.Screen name="ChildForm" component={ChildFormScreen} />
          <Stack.Screen name="NewStory" component={NewStoryScreen} />
          <Stack.Screen name="Story" component={StoryScreen} options={PAGED_SCREEN_OPTIONS} />
          <Stack.Screen name="StoryPdf" component={StoryPdfScreen} />
          <Stack.Screen name="StoryFromEssay" component={StoryFromEssayScreen} />
          <Stack.Screen name="NewEssay" component={NewEssayScreen} />
          <Stack.Screen name="MemoryRecorder" component={MemoryRecorderScreen} />
          <Stack.Screen name="Essay" component={EssayScreen} />
          <Stack.Screen name="EssayPdf" component={EssayPdfScreen} />
          <Stack.Screen name="EssayCollectionForm" component={EssayCollectionFormScreen} />
          <Stack.Screen name="EssayCollectionPdf" component={EssayCollectionPdfScreen} />
          <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />
          <Stack.Screen name="FairyTales" component={FairyTalesScreen} />
          <Stack.Screen name="FairyTalePlayer" component={FairyTalePlayerScreen} options={PAGED_SCREEN_OPTIONS} />
          <Stack.Screen name="StoryPlayer" component={StoryPlayerScreen} options={PAGED_SCREEN_OPTIONS} />
          <Stack.Screen name="EssayPlayer" component={EssayPlayerScreen} options={PAGED_SCREEN_OPTIONS} />
          <Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
          <Stack.Screen name="GuardianVerification" component={GuardianVerificationScreen} />
          <Stack.Screen name="ChangePin" component={ChangePinScreen} />
          <Stack.Screen name="Photos" component={PhotosScreen} />
          <Stack.Screen name="AccountExport" component={AccountExportScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

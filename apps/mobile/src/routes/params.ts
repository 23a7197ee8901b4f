import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Library: undefined;
  Moods: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInCode: { email: string; resendAtMs: number };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  ChildList: undefined;
  ChildForm: { childId?: string } | undefined;

  NewStory: { childId?: string } | undefined;
  /** `retryAfterSeconds` starts the countdown of a draft that the server was too busy to begin. */
  Story: { storyId: string; retryAfterSeconds?: number };
  StoryPdf: { storyId: string };
  StoryFromEssay: { essayId: string };

  NewEssay: { recoveredRecordId?: string; storytellerName?: string } | undefined;
  MemoryRecorder: { essayId: string };
  Essay: { essayId: string };
  EssayPdf: { essayId: string };
  EssayCollectionForm: { collectionId?: string } | undefined;
  EssayCollectionPdf: { collectionId: string };

  UnsentWork: undefined;

  FairyTales: undefined;
  FairyTalePlayer: { taleId: string };
  StoryPlayer: { storyId: string };
  EssayPlayer: { essayId: string };
  VoiceSettings: undefined;

  GuardianVerification: undefined;
  ChangePin: undefined;
  Photos: undefined;
  AccountExport: undefined;

  Privacy: undefined;
  Licenses: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}

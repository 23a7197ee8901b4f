import type { RootStackParamList } from '../src/routes';

// A record, so that the compiler reports a missing route.
const routes: Record<keyof RootStackParamList, true> = {
  Welcome: true,
  SignInCode: true,
  Tabs: true,
  ChildList: true,
  ChildForm: true,
  NewStory: true,
  Story: true,
  StoryPdf: true,
  StoryFromEssay: true,
  NewEssay: true,
  MemoryRecorder: true,
  Essay: true,
  EssayPdf: true,
  EssayCollectionForm: true,
  EssayCollectionPdf: true,
  UnsentWork: true,
  FairyTales: true,
  FairyTalePlayer: true,
  StoryPlayer: true,
  EssayPlayer: true,
  VoiceSettings: true,
  GuardianVerification: true,
  ChangePin: true,
  Photos: true,
  AccountExport: true,
  Privacy: true,
  Licenses: true,
  DeleteAccount: true,
};

export const routeNames = Object.keys(routes);

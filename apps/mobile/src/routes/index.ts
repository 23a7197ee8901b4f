export type { RootStackParamList, ScreenProps, TabParamList } from './params';
export { useAppNavigation } from './useAppNavigation';

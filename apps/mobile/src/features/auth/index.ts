export { SignInCodeScreen } from './SignInCodeScreen';
export { WelcomeScreen } from './WelcomeScreen';

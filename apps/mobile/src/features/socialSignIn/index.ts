export { SocialSignInButtons } from './SocialSignInButtons';

export { FairyTalePlayerScreen } from './FairyTalePlayerScreen';
export { FairyTalesScreen } from './FairyTalesScreen';

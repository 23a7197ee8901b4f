export { MediaEviction } from './MediaEviction';

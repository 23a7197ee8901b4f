export { DictationField } from './DictationField';

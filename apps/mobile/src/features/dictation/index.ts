export { appendSegment } from '../../device';
export { DictationButton } from './DictationButton';

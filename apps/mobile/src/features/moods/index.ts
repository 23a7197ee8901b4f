export { MoodsScreen } from './MoodsScreen';

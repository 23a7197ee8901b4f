export { Scene } from './Scene';
export type { SceneName } from './sceneSvgs';
export { scatterPoints } from './scatterPoints';

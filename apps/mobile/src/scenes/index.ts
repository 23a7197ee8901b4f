export { Scene } from './Scene';
export { sceneSvgs, type SceneName } from './sceneSvgs';

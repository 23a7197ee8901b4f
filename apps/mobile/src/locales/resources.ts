import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

export const resources = { ko, en, zh, ja };

import { cottage } from './art/cottage';
import { grandmother } from './art/grandmother';
import { kidsTile } from './art/kidsTile';
import { moonDinosaur } from './art/moonDinosaur';
import { moonRabbit } from './art/moonRabbit';
import { rocket } from './art/rocket';

export const sceneSvgs = { cottage, grandmother, kidsTile, moonDinosaur, moonRabbit, rocket };

export type SceneName = keyof typeof sceneSvgs;

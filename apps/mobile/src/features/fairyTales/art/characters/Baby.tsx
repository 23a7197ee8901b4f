import { Circle, Ellipse } from 'react-native-svg';

import { paints } from '../paints';
import { Placement } from '../Placement';
import { Stroke } from '../Stroke';
import { Face, type CharacterProps } from './Face';

export function Baby({ expression, ...placement }: CharacterProps) {
  return (
    <Placement {...placement}>
      <Ellipse cy={-20} rx={20} ry={24} fill="#9CC5A1" />
      <Circle cy={-48} r={25} fill="#9CC5A1" />
      <Stroke d="M-17-26 14-8M17-26 2-16" color="#7BA983" width={2.5} />
      <Circle cy={-46} r={20} fill={paints.skin} />
      <Stroke d="M0-65q-5 6 1 8q4-1 2-4" color="#3A2C26" width={2.2} />
      <Face expression={expression} y={-47} scale={0.95} />
    </Placement>
  );
}

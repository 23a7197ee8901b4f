import { Circle, Ellipse, Path } from 'react-native-svg';

import { paints } from '../paints';
import { Stroke } from '../Stroke';
import type { Appearance } from './cast';
import { Face, type Expression } from './Face';
import { hats } from './headwear';

const beards = {
  long: 'M-17 13Q0 6 17 13Q16 38 0 52Q-16 38-17 13',
  short: 'M-21 7Q-14 15-7 9H7Q14 15 21 7Q20 30 0 30T-21 7',
};

function Hair({ hairStyle, hairColor }: Appearance) {
  if (hairStyle === 'bald') {
    return <Stroke d="M-21-9q-4 4-2 9M21-9q4 4 2 9" color={hairColor} width={10} />;
  }
  return (
    <>
      {hairStyle === 'topknot' && <Circle cy={-30} r={9} fill={hairColor} />}
      {hairStyle === 'pigtails' && <Stroke d="M-21-18h.1M21-18h.1" color={hairColor} width={20} />}
      {hairStyle === 'bun' && (
        <>
          <Stroke d="M-38 8-14 16" color={paints.gold} width={2.6} />
          <Circle cx={-22} cy={12} r={10} fill={hairColor} />
        </>
      )}
      <Circle cy={-3} r={24.5} fill={hairColor} />
    </>
  );
}

export function PersonHead({ appearance, expression }: { appearance: Appearance; expression?: Expression }) {
  const { hairStyle, hairColor, beard, hat } = appearance;
  return (
    <>
      <Hair {...appearance} />
      <Stroke d="M-22 5h.1M22 5h.1" color="#F2CBA6" width={8} />
      {hairStyle === 'bald' ? (
        <>
          <Circle r={22} fill={paints.skin} />
          <Stroke d="M-14-5q4-4 9-2M14-5q-4-4-9-2" color="#FFFFFF" width={3.4} />
        </>
      ) : (
        <Path d="M-22 0q16-2 22-15q6 13 22 15v1a22 21 0 0 1-44 0z" fill={paints.skin} />
      )}
      {(beard === 'long' || beard === 'short') && (
        <>
          <Path d={beards[beard]} fill={hairColor} />
          <Ellipse cy={14} rx={7} ry={5} fill={paints.skin} />
        </>
      )}
      <Face expression={expression} y={1} mouthY={beard ? 11 : 9} />
      {beard === 'moustache' && <Stroke d="M-2 8q-5 3-10 0M2 8q5 3 10 0" color={hairColor} width={2.6} />}
      {hat && hats[hat]}
    </>
  );
}

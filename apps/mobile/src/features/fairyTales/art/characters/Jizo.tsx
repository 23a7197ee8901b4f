import { Circle, Path, Rect } from 'react-native-svg';

import { paints } from '../paints';
import { GroundShadow, Placement } from '../Placement';
import { Stroke } from '../Stroke';
import { Face, type CharacterProps } from './Face';
import { hats } from './headwear';

const headCoverings = {
  ...hats,
  snow: <Path d="M-22-7C-28-40 28-40 22-7q-5 3-10-4q-6 5-12-1q-6 6-12 1q-5 7-10 4" fill={paints.snow} />,
};

/** A roadside stone statue in a red bib. */
export function Jizo({
  expression = 'serene',
  headCovering,
  ...placement
}: CharacterProps & { headCovering: keyof typeof headCoverings }) {
  return (
    <Placement {...placement}>
      <GroundShadow radius={27} />
      <Path d="M-22-5Q-25-56 0-58Q25-56 22-5z" fill="#959CA8" />
      <Rect x={-26} y={-8} width={52} height={9} rx={4} fill="#7C8492" />
      <Path d="M-18-52H18Q19-30 0-28Q-19-30-18-52" fill={paints.red} />
      <Stroke d="M-17-28q6 9 15 5M17-28q-6 9-15 5" color="#7C8492" width={6} />
      <Stroke d="M0-31v8" color="#B7BDC7" width={8} />
      <Placement y={-71}>
        <Stroke d="M-22 2v8M22 2v8" color="#A5ACB8" width={6} />
        <Circle r={22} fill="#B7BDC7" />
        <Face expression={expression} />
        {headCoverings[headCovering]}
      </Placement>
    </Placement>
  );
}

import { Ellipse, Path } from 'react-native-svg';

import { paints } from '../paints';
import { Placement, type PlacementProps } from '../Placement';
import { SoftShape, Stroke } from '../Stroke';

export function StrawHat(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M-36 0Q-18-18 0-25Q18-18 36 0Q0 8-36 0" fill={paints.straw} />
      <Stroke d="M0-23-20 1M0-23-7 3M0-23 7 3M0-23 20 1" color={paints.strawShade} width={1.1} />
      <Stroke d="M-35 0Q0 8 35 0" color={paints.strawShade} width={2.4} />
    </Placement>
  );
}

/** Each is drawn for a head of radius 22 that is centered on the origin. */
export const hats = {
  strawHat: <StrawHat y={-12} />,
  gat: (
    <>
      <Ellipse cy={-17} rx={39} ry={7} fill="#2F2A33" opacity={0.9} />
      <SoftShape d="M-13-19-11-42H11L13-19z" color="#2F2A33" />
      <Stroke d="M-13-23H13" color={paints.gold} width={2} />
    </>
  ),
  headscarf: (
    <>
      <Path d="M-24 4C-30-36 30-36 24 4Q20-13 0-13T-24 4" fill="#5B83B8" />
      <Stroke d="M-23 2Q-20 22 0 24Q20 22 23 2M-6 30 0 24 6 30" color="#5B83B8" width={4.5} />
      <Stroke d="M-13-18h.1M0-21h.1M13-18h.1M-21-8h.1M21-8h.1" color={paints.cream} width={3} />
    </>
  ),
  headband: <Stroke d="M-22-9Q0-19 22-9M-22-9l-9-4M-22-9l-8 7" color={paints.cream} width={5.5} />,
  banditHat: (
    <>
      <Path d="M12-28Q24-52 38-48Q32-32 12-28" fill={paints.red} />
      <SoftShape d="M-18-17Q-12-44 4-42Q14-38 18-17z" color="#4A3F52" />
      <Stroke d="M-32-13Q0-22 32-13" color="#3A3142" width={7} />
    </>
  ),
  woolCap: (
    <>
      <Path d="M-23-12C-22-40 22-40 23-12z" fill="#B4532F" />
      <Stroke d="M-21-13Q0-18 21-13" color={paints.cream} width={7} />
      <Ellipse cy={-35} rx={6} ry={6} fill={paints.cream} />
    </>
  ),
};

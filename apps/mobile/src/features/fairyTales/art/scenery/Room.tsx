import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { paints } from '../paints';
import { Placement } from '../Placement';
import { Stroke } from '../Stroke';
import { Glow } from './sky';

interface RoomProps {
  rugColor: string;
  /** Seen through the window, whose center is the origin and whose panes span 120 × 110. */
  windowView?: ReactNode;
  children: ReactNode;
}

/** A lamplit room at night. Characters sit at about y = 350. */
export function Room({ rugColor, windowView, children }: RoomProps) {
  return (
    <>
      <Rect width={400} height={400} fill="#EBCB9C" />
      <Rect y={246} width={400} height={50} fill="#DDB682" />
      <Rect y={292} width={400} height={108} fill="#B98654" />
      <Stroke
        d="M0 322H400M0 360H400M90 292l-14 30M310 292l14 30M40 360l-20 40M360 360l20 40"
        color="#A47344"
        width={2}
      />
      <Path d="M0 0H400V62H0zM0 0H22V294H0zM378 0H400V294H378z" fill={paints.wood} />
      <Stroke d="M0 20H400M0 42H400M0 293H400" color={paints.bark} width={4} />
      <Placement x={286} y={170}>
        <Rect x={-67} y={-62} width={134} height={124} rx={8} fill={paints.wood} />
        <Rect x={-60} y={-55} width={120} height={110} rx={3} fill="#363F7A" />
        <Stroke d="M-44-38h.1M-18-20h.1M14-44h.1M48 14h.1M-40 18h.1" color="#FFF6D9" width={3} />
        <Circle cx={36} cy={-30} r={13} fill={paints.glow} />
        <Path d="M-60 36Q-20 20 10 36T60 32V55H-60z" fill="#5C68A4" />
        {windowView ?? <Stroke d="M0-55V55M-60 0H60" color={paints.wood} width={4} />}
      </Placement>
      <Placement x={62} y={306}>
        <Glow y={-84} scale={1.3} color="#FFFBE6" />
        <Glow y={-84} scale={0.7} color="#FFFBE6" />
        <Stroke d="M0-66V-2M-14 0h28M-10-68h20" color={paints.bark} width={5} />
        <Path d="M0-72C-12-76-5-88 0-98C5-88 12-76 0-72" fill="#F5A93B" />
      </Placement>
      <Ellipse cx={200} cy={350} rx={156} ry={30} fill={rugColor} />
      <Ellipse cx={200} cy={350} rx={142} ry={23} fill="none" stroke={paints.cream} strokeWidth={2} opacity={0.4} />
      {children}
    </>
  );
}

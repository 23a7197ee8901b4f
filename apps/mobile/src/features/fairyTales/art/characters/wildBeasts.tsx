import { Circle, Ellipse, Path } from 'react-native-svg';

import { paints } from '../paints';
import { Placement } from '../Placement';
import { SoftShape, Stroke } from '../Stroke';
import { Face, type CharacterProps } from './Face';
import { Quadruped, type AnimalProps } from './Quadruped';

const tigerCoat = '#F09A3E';
const tigerStripe = '#5A3420';

export function TigerHead({ expression, ...placement }: CharacterProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M-25-25h.1M25-25h.1" color={tigerCoat} width={23} />
      <Stroke d="M-26-26h.1M26-26h.1" color="#FCE8C8" width={11} />
      <Ellipse rx={37} ry={32} fill={tigerCoat} />
      <Path d="M-34 12Q-16 2 0 9Q16 2 34 12A37 32 0 0 1-34 12" fill="#FCE8C8" />
      <Path d="M-36-9l13 4-14 3zM-37 2l11 2-10 5zM36-9l-13 4 14 3zM37 2l-11 2 10 5z" fill={tigerStripe} />
      <Stroke d="M0-30v14M-9-26H9M-6-19H6" color={tigerStripe} width={3.2} />
      <Face expression={expression} y={-3} scale={1.45} mouthY={13} />
      <SoftShape d="M-4 7H4L0 11z" color="#B4532F" />
      <Stroke d="M-24 16-44 14M-24 20-42 25M24 16 44 14M24 20 42 25" color={paints.cream} width={1.3} />
    </Placement>
  );
}

export function Tiger({ expression, ...body }: AnimalProps) {
  const tail = (
    <>
      <Stroke d="M-46-56C-82-56-62-92-82-102" color={tigerCoat} width={10} />
      <Stroke d="M-62-64l-5 5M-66-76h-8M-69-90l-8 2" color={tigerStripe} width={3.5} />
      <Circle cx={-82} cy={-102} r={5.5} fill={tigerStripe} />
    </>
  );
  return (
    <Quadruped {...body} coatColor={tigerCoat} footColor="#FCE8C8" legWidth={17} tail={tail}>
      <Path
        d="M-38-70q8 10 4 28q8-12 5-30zM-18-72q5 14 2 34q9-16 7-34zM2-72q4 12 1 26q8-12 7-26zM-52-52q8 2 12 9q-7-2-12-2z"
        fill={tigerStripe}
      />
      <TigerHead x={44} y={-74} expression={expression} />
    </Quadruped>
  );
}

const nianCoat = '#4FA6A0';
const nianMane = '#2F7480';
const maneCurlAngles = [0, 33, 66, 99, 132, 165, 198, 231, 264, 297, 330];

export function Nian({ expression, ...body }: AnimalProps) {
  const tail = (
    <Path d="M-46-50C-84-44-92-76-80-100Q-76-86-68-84Q-70-100-58-108Q-58-90-50-84Q-44-72-46-50" fill={nianMane} />
  );
  return (
    <Quadruped {...body} coatColor={nianCoat} footColor="#F3D98B" legWidth={19} tail={tail}>
      <SoftShape d="M-42-68l4-15 11 11zM-24-72l7-16 9 16z" color="#F3D98B" />
      <Stroke d="M-40-54q5 7 10 0q5 7 10 0q5 7 10 0M-35-44q5 7 10 0q5 7 10 0" color="#8FD0C0" width={2} />
      <Placement x={40} y={-76}>
        {maneCurlAngles.map((angle) => (
          <Placement key={angle} rotation={angle}>
            <Circle cy={-35} r={13} fill={nianMane} />
            <Stroke d="M-4-38q4-7 8-1" color={nianCoat} width={1.8} />
          </Placement>
        ))}
        <SoftShape d="M-8-28Q-6-52 8-64Q5-46 8-28z" color={paints.gold} />
        <Stroke d="M-28-20-42-28M28-20 42-28" color={nianCoat} width={13} />
        <Ellipse rx={35} ry={31} fill="#6CC0B4" />
        <Ellipse cy={15} rx={22} ry={14} fill="#D9F0DC" />
        <Face expression={expression} y={-6} scale={1.6} mouthY={13} />
        <SoftShape d="M-15 17l3 8 3-7zM15 17l-3 8-3-7z" color="#FFFFFF" radius={1} />
        <Ellipse cy={6} rx={8} ry={5} fill={nianMane} />
      </Placement>
    </Quadruped>
  );
}

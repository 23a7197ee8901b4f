import { Circle, Ellipse, Path } from 'react-native-svg';

import { paints } from '../paints';
import { Placement } from '../Placement';
import { SoftShape, Stroke } from '../Stroke';
import { Face } from './Face';
import { Quadruped, type AnimalProps } from './Quadruped';

function TuftedTail({ color, tuftColor }: { color: string; tuftColor: string }) {
  return (
    <>
      <Stroke d="M-48-58q-14 4-14 22" color={color} width={5} />
      <Ellipse cx={-62} cy={-33} rx={5} ry={8} fill={tuftColor} />
    </>
  );
}

export function Ox({ expression, ...body }: AnimalProps) {
  const coat = '#C08A52';
  return (
    <Quadruped
      {...body}
      coatColor={coat}
      footColor={paints.bark}
      legWidth={15}
      tail={<TuftedTail color={coat} tuftColor={paints.bark} />}
    >
      <Placement x={46} y={-72}>
        <Stroke d="M-15-20q-13-4-10-17M15-20q13-4 10-17" color={paints.cream} width={7} />
        <Stroke d="M-24-10-37-6M24-10 37-6" color="#A8733F" width={12} />
        <Ellipse rx={27} ry={26} fill="#CD9860" />
        <Ellipse cy={16} rx={21} ry={14} fill="#F3D5B5" />
        <Face expression={expression} y={-7} scale={1.2} mouthY={23} />
        <Stroke d="M-7 12v1M7 12v1" color={paints.bark} width={4} />
      </Placement>
    </Quadruped>
  );
}

export function Donkey({ expression, ...body }: AnimalProps) {
  const coat = '#A39CA8';
  const mane = '#574E5E';
  return (
    <Quadruped
      {...body}
      coatColor={coat}
      footColor={mane}
      legWidth={12}
      tail={<TuftedTail color={coat} tuftColor={mane} />}
    >
      <SoftShape d="M-26-71H10v22q-18 6-36 0z" color="#C15F3C" />
      <Stroke d="M-26-53q18 6 36 0" color={paints.gold} width={2.5} />
      <Stroke d="M26-70 42-102" color={mane} width={13} />
      <Stroke d="M34-54 52-88" color={coat} width={28} />
      <Placement x={56} y={-96} rotation={-8}>
        <Stroke d="M-10-18-18-48M10-18 18-48" color={coat} width={13} />
        <Stroke d="M-12-26-17-46M12-26 17-46" color={paints.pink} width={5} />
        <Ellipse rx={22} ry={25} fill="#B3ADB8" />
        <Path d="M-9-22Q0-34 9-22L5-13 1-18-4-12z" fill={mane} />
        <Ellipse cy={18} rx={19} ry={15} fill="#F1E9E0" />
        <Face expression={expression} y={-5} scale={1.1} mouthY={24} />
        <Stroke d="M-6 13v1M6 13v1" color={mane} width={3.2} />
      </Placement>
    </Quadruped>
  );
}

export function Dog({ expression, ...body }: AnimalProps) {
  const coat = '#E3B478';
  const patch = '#94603A';
  return (
    <Quadruped
      {...body}
      coatColor={coat}
      footColor={paints.cream}
      legWidth={16}
      tail={<Stroke d="M-46-58q-22-6-20-30" color={patch} width={10} />}
    >
      <Path d="M-30-72H2q0 24-17 24t-15-24" fill={patch} />
      <Stroke d="M22-56q20 14 40-2" color={paints.red} width={7} />
      <Placement x={44} y={-82}>
        <Ellipse rx={31} ry={29} fill="#EEC690" />
        <Stroke d="M-24-20q-13 8-12 30M24-20q13 8 12 30" color={patch} width={17} />
        <Ellipse cy={14} rx={17} ry={14} fill={paints.cream} />
        <Face expression={expression} y={-6} scale={1.4} mouthY={15} />
        <Ellipse cy={7} rx={6.5} ry={4.5} fill={paints.ink} />
      </Placement>
    </Quadruped>
  );
}

export function Cat({ expression, ...body }: AnimalProps) {
  const coat = '#EE9550';
  const stripe = '#C96C2E';
  return (
    <Quadruped
      {...body}
      coatColor={coat}
      footColor={paints.cream}
      legWidth={15}
      tail={<Stroke d="M-46-56C-84-60-52-104-78-114" color={coat} width={11} />}
    >
      <Stroke d="M-32-68v14M-16-69v18M0-69v14" color={stripe} width={6} />
      <Placement x={44} y={-82}>
        <SoftShape d="M-32-10-30-46-4-26zM32-10 30-46 4-26z" color={coat} radius={3} />
        <Path d="M-27-20-26-38-13-27zM27-20 26-38 13-27z" fill={paints.pink} />
        <Ellipse rx={36} ry={30} fill="#F5A868" />
        <Stroke d="M0-27v9M-10-26l2 7M10-26l-2 7" color={stripe} width={3.5} />
        <Ellipse cy={16} rx={17} ry={12} fill={paints.cream} />
        <Face expression={expression} y={-3} scale={1.6} mouthY={11} />
        <Circle cy={8} r={3.2} fill="#D9667A" />
        <Stroke d="M-26 10-50 6M-26 16-48 21M26 10 50 6M26 16 48 21" color={paints.cream} width={2} />
      </Placement>
    </Quadruped>
  );
}

import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { paints } from '../paints';
import { GroundShadow, Placement } from '../Placement';
import { SoftShape, Stroke } from '../Stroke';
import { Face, type CharacterProps } from './Face';

const armPoses = {
  resting: 'M-13-36q-5 10 3 16M13-36q5 10-3 16',
  holding: 'M-16-38q-10 12 2 14M16-38q10 12-2 14',
  cheering: 'M-14-36q-16-2-24-20M14-36q16-2 24-20',
  pointingUp: 'M-14-36q-10 8-6 18M14-36q20-4 28-30',
  pointingDown: 'M-14-36q-10 8-6 18M14-36q16 2 30 14',
  reaching: 'M-14-36q-26-20-9-54M14-36q26-20 9-54',
};

interface ForestAnimalProps extends CharacterProps {
  arms?: keyof typeof armPoses;
  hasShadow?: boolean;
  /** What the animal holds. */
  children?: ReactNode;
}

interface SeatedBodyProps extends Omit<ForestAnimalProps, 'expression'> {
  coatColor: string;
  bellyColor: string;
  limbColor: string;
  tail: ReactNode;
  head: ReactNode;
}

function SeatedBody({
  arms = 'resting',
  hasShadow = true,
  coatColor,
  bellyColor,
  limbColor,
  tail,
  head,
  children,
  ...placement
}: SeatedBodyProps) {
  return (
    <Placement {...placement}>
      {hasShadow && <GroundShadow radius={29} />}
      {tail}
      <Ellipse cy={-23} rx={22} ry={23} fill={coatColor} />
      <Ellipse cy={-20} rx={13} ry={16} fill={bellyColor} />
      <Stroke d="M-18-3h8M10-3h8" color={limbColor} width={9} />
      <Stroke d={armPoses[arms]} color={limbColor} width={8} />
      <Placement y={-57}>{head}</Placement>
      {children}
    </Placement>
  );
}

export function Rabbit({ expression, ...body }: ForestAnimalProps) {
  const fur = '#FFFBF3';
  const hasDroopingEars = expression === 'sad' || expression === 'crying';
  const head = (
    <>
      {[false, true].map((isFlipped) => (
        <Placement key={String(isFlipped)} isFlipped={isFlipped}>
          <Placement x={8} y={-12} rotation={hasDroopingEars ? 104 : 10}>
            <Ellipse cy={-22} rx={7.5} ry={23} fill={fur} />
            <Ellipse cy={-22} rx={3.2} ry={15} fill={paints.pink} />
          </Placement>
        </Placement>
      ))}
      <Ellipse rx={24} ry={20} fill={fur} />
      <Face expression={expression} y={-1} />
      <Ellipse cy={5} rx={2} ry={1.4} fill={paints.blush} />
    </>
  );
  return (
    <SeatedBody
      {...body}
      coatColor="#EDE3D5"
      bellyColor="#F6EFE4"
      limbColor={fur}
      head={head}
      tail={<Circle cx={-25} cy={-12} r={8} fill="#FFFFFF" />}
    />
  );
}

export function Fox({ expression, ...body }: ForestAnimalProps) {
  const coat = '#E9853F';
  const tail = (
    <>
      <Path d="M-14-4C-56 0-60-36-46-62C-26-50-26-30-14-24z" fill={coat} />
      <Path d="M-53-38Q-52-52-46-62Q-36-56-31-46l-7 2-4 7-5-5z" fill={paints.cream} />
    </>
  );
  const head = (
    <>
      <SoftShape d="M-22-6-21-36-3-17zM22-6 21-36 3-17z" color={coat} />
      <Path d="M-18-14-18-29-9-18zM18-14 18-29 9-18z" fill={paints.bark} />
      <Path d="M-30 5C-22-28 22-28 30 5Q16 21 0 21T-30 5" fill="#F29750" />
      <Path d="M-30 5Q-10 0 0 10Q10 0 30 5Q16 21 0 21T-30 5" fill={paints.cream} />
      <Face expression={expression} y={-3} mouthY={15} />
      <Ellipse cy={8} rx={3.2} ry={2.4} fill={paints.ink} />
    </>
  );
  return (
    <SeatedBody {...body} coatColor={coat} bellyColor={paints.cream} limbColor="#C96C2E" head={head} tail={tail} />
  );
}

const monkeyCoats = {
  young: { coat: '#D09A58', limb: '#BA8444' },
  adult: { coat: '#A9713F', limb: '#935F33' },
  elder: { coat: '#B5ADA6', limb: '#9C938C' },
};

interface MonkeyProps extends ForestAnimalProps {
  age?: keyof typeof monkeyCoats;
}

export function Monkey({ expression, age = 'adult', ...body }: MonkeyProps) {
  const { coat, limb } = monkeyCoats[age];
  const skin = '#F9D9B8';
  const head = (
    <>
      <Stroke d="M-24 2h.1M24 2h.1" color={coat} width={17} />
      <Stroke d="M-25 2h.1M25 2h.1" color={skin} width={9} />
      <Ellipse rx={23} ry={21.5} fill={coat} />
      <Stroke d="M0-20l-3-6M1-20l4-5" color={coat} width={3} />
      {age === 'elder' && <Path d="M-12 14H12Q8 30 0 34Q-8 30-12 14" fill="#FFFFFF" />}
      <Path d="M0-8C-10-20-24-6-16 4C-24 22 24 22 16 4C24-6 10-20 0-8" fill={skin} />
      <Face expression={expression} y={-1} scale={0.9} mouthY={10} />
      <Stroke d="M-1.5 4.5h.1M1.5 4.5h.1" color={paints.lip} width={1.4} />
    </>
  );
  const tail = <Stroke d="M-16-10C-48-4-50-40-36-40q8 2 2 9" color={limb} width={5} />;
  return <SeatedBody {...body} coatColor={coat} bellyColor={skin} limbColor={limb} head={head} tail={tail} />;
}

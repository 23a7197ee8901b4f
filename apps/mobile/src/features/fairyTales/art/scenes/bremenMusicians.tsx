import { Rect } from 'react-native-svg';

import { Rooster } from '../characters/birds';
import { type CharacterProps } from '../characters/Face';
import { Cat, Dog, Donkey } from '../characters/farmAnimals';
import { Person } from '../characters/Person';
import { paints } from '../paints';
import { Placement } from '../Placement';
import { MusicNote, SleepMarks } from '../props/effects';
import { Cottage, Fence, Signpost } from '../scenery/buildings';
import { Landscape } from '../scenery/Landscape';
import { Flower, RoundTree } from '../scenery/plants';
import { Room } from '../scenery/Room';
import { Cloud, Glow, Moon, Sun } from '../scenery/sky';

function AnimalTower({ expression, ...placement }: CharacterProps) {
  return (
    <Placement {...placement}>
      <Donkey expression={expression} />
      <Dog x={-18} y={-72} scale={0.62} expression={expression} hasShadow={false} />
      <Cat x={-36} y={-117} scale={0.46} expression={expression} hasShadow={false} />
      <Rooster x={-44} y={-150} scale={0.56} expression={expression} />
    </Placement>
  );
}

export const bremenMusiciansScenes = [
  <Landscape key="page-1" palette="day" horizon="forest" sky={<Sun x={84} y={132} scale={0.9} />}>
    <Cottage x={62} y={274} scale={0.6} />
    <Signpost x={336} y={336} scale={1.25} />
    <Donkey x={166} y={352} scale={1.45} gait="walking" />
    <Flower x={292} y={358} />
    <Flower x={60} y={348} color="#F5A3B8" />
  </Landscape>,
  <Landscape key="page-2" palette="day" horizon="forest" sky={<Cloud x={130} y={130} scale={1.2} />}>
    <RoundTree x={208} y={270} scale={0.9} fruitColor="#E2586A" />
    <Donkey x={92} y={340} scale={1.15} expression="joyful" />
    <Fence x={306} y={312} />
    <Cat x={310} y={274} scale={0.6} isFlipped hasShadow={false} />
    <Dog x={256} y={364} scale={0.85} isFlipped expression="joyful" />
  </Landscape>,
  <Landscape key="page-3" palette="autumn" horizon="forest" sky={<Sun x={306} y={176} scale={1.5} />}>
    <Fence x={308} y={312} scale={1.3} />
    <Rooster x={310} y={252} scale={1.25} isFlipped expression="joyful" />
    <MusicNote x={236} y={160} color="#B4532F" />
    <MusicNote x={196} y={136} scale={0.8} rotation={-14} color="#B4532F" />
    <Donkey x={96} y={322} scale={1.05} gait="walking" />
    <Dog x={130} y={366} scale={0.68} gait="walking" expression="joyful" />
    <Cat x={240} y={362} scale={0.55} gait="walking" />
  </Landscape>,
  <Landscape key="page-4" palette="night" horizon="forest" sky={<Moon x={90} y={126} scale={0.8} />}>
    <Cottage x={272} y={326} scale={1.85}>
      <Person character="tallRobber" x={8} y={-14} scale={0.32} legs="seated" expression="joyful" hasShadow={false} />
      <Person character="shortRobber" x={33} y={-15} scale={0.3} legs="seated" arms="cheering" hasShadow={false} />
      <Rect x={-6} y={-19} width={52} height={8} fill="#F2E3C8" />
    </Cottage>
    <Donkey x={84} y={336} expression="surprised" />
    <Rooster x={70} y={265} scale={0.62} />
    <Dog x={138} y={368} scale={0.6} expression="surprised" />
    <Cat x={232} y={364} scale={0.48} />
  </Landscape>,
  <Landscape key="page-5" palette="night" horizon="forest" sky={<Glow x={150} y={220} scale={2.6} />}>
    <Cottage x={348} y={326} scale={1.3} />
    <AnimalTower x={168} y={354} scale={1.32} expression="joyful" />
    <MusicNote x={300} y={150} scale={1.2} rotation={12} />
    <MusicNote x={250} y={118} rotation={-10} color="#F5A3B8" />
    <MusicNote x={56} y={236} rotation={-14} color={paints.water} />
  </Landscape>,
  <Landscape key="page-6" palette="night" horizon="forest" sky={<Moon x={300} y={126} scale={0.9} />}>
    <Cottage x={190} y={262} scale={0.6} />
    <AnimalTower x={84} y={336} scale={0.8} expression="joyful" />
    <MusicNote x={124} y={180} />
    <Person
      character="shortRobber"
      x={222}
      y={356}
      scale={1.05}
      rotation={10}
      legs="running"
      arms="startled"
      expression="scared"
    />
    <Person
      character="tallRobber"
      x={310}
      y={354}
      scale={1.25}
      rotation={10}
      legs="running"
      arms="cheering"
      expression="scared"
    />
  </Landscape>,
  <Room key="page-7" rugColor="#C9705A">
    <Donkey x={150} y={336} scale={1.25} gait="lying" expression="serene" />
    <Rooster x={132} y={284} scale={0.8} expression="serene" />
    <Dog x={306} y={356} scale={0.75} gait="lying" expression="serene" isFlipped />
    <Cat x={142} y={368} scale={0.58} gait="lying" expression="serene" />
    <SleepMarks x={286} y={262} />
  </Room>,
];

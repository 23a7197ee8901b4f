import { Baby } from '../characters/Baby';
import { Ox } from '../characters/farmAnimals';
import { Person } from '../characters/Person';
import { Tiger, TigerHead } from '../characters/wildBeasts';
import { paints } from '../paints';
import { SleepMarks, SoundMarks, SpeedLines, ThoughtBubble } from '../props/effects';
import { Persimmon, PersimmonMonster, PersimmonString } from '../props/food';
import { Stable, ThatchedHouse } from '../scenery/buildings';
import { Landscape } from '../scenery/Landscape';
import { BoughTree, Fern, PineTree } from '../scenery/plants';
import { Room } from '../scenery/Room';
import { Cloud, Moon, Sun } from '../scenery/sky';

export const tigerAndPersimmonScenes = [
  <Landscape key="page-1" palette="night" sky={<Moon x={292} y={136} scale={1.3} />}>
    <PineTree x={58} y={296} scale={1.25} />
    <ThatchedHouse x={344} y={330} scale={0.55} />
    <Tiger x={176} y={350} scale={1.45} gait="walking" />
  </Landscape>,
  <Landscape key="page-2" palette="night" sky={<Moon x={84} y={132} scale={0.9} />}>
    <ThatchedHouse x={300} y={322} scale={1.75} />
    <Person character="mother" x={296} y={346} scale={1.25} arms="holding" expression="sad" headTilt={-8}>
      <Baby x={4} y={-30} scale={0.68} rotation={-52} expression="crying" />
    </Person>
    <SoundMarks x={232} y={236} rotation={30} isFlipped color={paints.red} />
    <Tiger x={108} y={352} scale={1.1} expression="surprised" />
    <Fern x={176} y={366} scale={1.1} color="#3F6F5E" />
  </Landscape>,
  <Room
    key="page-3"
    rugColor="#8FAEC4"
    windowView={<TigerHead x={-6} y={16} scale={1.15} rotation={-8} expression="surprised" />}
  >
    <PersimmonString x={104} y={62} />
    <PersimmonString x={136} y={62} scale={0.9} />
    <Person character="mother" x={148} y={352} scale={1.6} legs="seated" arms="offering" headTilt={8}>
      <Persimmon x={44} y={-66} scale={1.1} />
    </Person>
    <Baby x={284} y={358} scale={1.3} rotation={-6} expression="joyful" />
  </Room>,
  <Landscape key="page-4" palette="night">
    <ThoughtBubble x={272} y={166} scale={1.1}>
      <PersimmonMonster y={-4} />
    </ThoughtBubble>
    <Tiger x={130} y={356} scale={1.3} gait="lying" expression="scared" />
    <ThatchedHouse x={322} y={330} scale={0.65} />
  </Landscape>,
  <Landscape key="page-5" palette="night" sky={<Moon x={340} y={110} scale={0.7} />}>
    <Stable x={200} y={332} scale={1.65} />
    <Ox x={304} y={330} scale={0.9} isFlipped expression="surprised" />
    <Tiger x={146} y={356} scale={1.15} expression="scared" />
    <Person
      character="thief"
      x={122}
      y={304}
      scale={1.05}
      legs="riding"
      arms="holding"
      expression="joyful"
      hasShadow={false}
    />
  </Landscape>,
  <Landscape key="page-6" palette="dusk" sky={<Moon x={320} y={128} scale={0.8} />}>
    <PineTree x={50} y={286} scale={0.8} />
    <SpeedLines x={96} y={268} scale={1.2} />
    <Tiger x={206} y={340} scale={1.35} rotation={-6} gait="running" expression="scared" hasShadow={false} />
    <Person
      character="thief"
      x={182}
      y={278}
      scale={1.1}
      rotation={-10}
      legs="riding"
      arms="cheering"
      expression="scared"
      hasShadow={false}
    />
    <Cloud x={88} y={352} scale={0.8} color="#C9C2A8" opacity={0.7} />
  </Landscape>,
  <Landscape key="page-7" palette="dawn" sky={<Sun x={330} y={186} />}>
    <BoughTree x={40} y={340} color="#5F8763" />
    <Person
      character="thief"
      x={146}
      y={262}
      scale={1.1}
      arms="hanging"
      legs="walking"
      expression="surprised"
      hasShadow={false}
    />
    <SpeedLines x={206} y={312} />
    <Tiger x={284} y={350} scale={0.95} gait="running" expression="joyful" />
  </Landscape>,
  <Landscape key="page-8" palette="night" sky={<Moon x={200} y={140} scale={1.2} />}>
    <PineTree x={60} y={300} scale={1.2} />
    <ThatchedHouse x={346} y={272} scale={0.5} />
    <Tiger x={170} y={350} scale={1.45} gait="lying" expression="serene" />
    <SleepMarks x={284} y={214} scale={1.2} />
  </Landscape>,
];

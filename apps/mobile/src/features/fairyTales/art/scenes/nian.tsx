import { Person } from '../characters/Person';
import { Nian } from '../characters/wildBeasts';
import { paints } from '../paints';
import { Firework, SoundMarks, Splash } from '../props/effects';
import { DumplingBowl } from '../props/food';
import { Bundle, Firecrackers, Lantern, WalkingStick } from '../props/objects';
import { TiledHouse } from '../scenery/buildings';
import { Landscape } from '../scenery/Landscape';
import { Room } from '../scenery/Room';
import { Cloud, Glow, Sun } from '../scenery/sky';
import { SoftShape, Stroke } from '../Stroke';

export const nianScenes = [
  <Landscape key="page-1" palette="night" water="lake" sky={<Cloud x={310} y={140} scale={1.4} color="#5C68A4" />}>
    <TiledHouse x={346} y={270} scale={0.4} />
    <Splash x={62} y={336} scale={1.1} rotation={-20} />
    <Splash x={300} y={336} scale={1.1} rotation={20} />
    <Nian x={176} y={340} scale={1.5} gait="walking" expression="grumpy" hasShadow={false} />
    <SoftShape
      d="M0 336q25-22 50 0q25-22 50 0q25-22 50 0q25-22 50 0q25-22 50 0q25-22 50 0q25-22 50 0q25-22 50 0V400H0z"
      color="#4E6FB2"
    />
    <Stroke d="M60 360q15-12 30 0M190 366q15-12 30 0M300 358q15-12 30 0" color={paints.water} width={3} />
  </Landscape>,
  <Landscape key="page-2" palette="snowyDay" isSnowing>
    <TiledHouse x={310} y={284} scale={0.95} isSnowy />
    <Person character="villager" x={76} y={326} arms="holding" expression="sad" isFlipped>
      <Bundle y={-40} color="#5B83B8" />
    </Person>
    <Person character="boy" x={156} y={340} scale={0.85} legs="running" arms="holding" expression="scared" isFlipped>
      <Bundle y={-40} color={paints.orange} />
    </Person>
    <Person character="traveler" x={272} y={356} scale={1.45} arms="offering" isFlipped>
      <WalkingStick x={41} />
    </Person>
  </Landscape>,
  <Room key="page-3" rugColor="#7FA8A0">
    <Person character="grandmother" x={126} y={352} scale={1.4} arms="offering">
      <DumplingBowl x={44} y={-58} />
    </Person>
    <Person
      character="traveler"
      x={284}
      y={352}
      scale={1.5}
      legs="seated"
      arms="holding"
      expression="joyful"
      headTilt={-6}
    />
  </Room>,
  <Landscape key="page-4" palette="snowyNight">
    <TiledHouse x={164} y={326} scale={1.85} isSnowy hasRedPaper />
    <Lantern x={48} y={212} scale={1.1} />
    <Lantern x={170} y={218} scale={0.8} />
    <Person character="redRobedTraveler" x={308} y={356} scale={1.4} arms="waving" expression="joyful" isFlipped>
      <Lantern x={40} y={-90} scale={0.9} />
    </Person>
  </Landscape>,
  <Landscape key="page-5" palette="snowyNight">
    <Glow x={330} y={250} scale={2.4} color="#FFB36B" />
    <TiledHouse x={336} y={320} scale={1.45} isSnowy hasRedPaper />
    <Lantern x={242} y={226} />
    <Nian x={124} y={354} scale={1.15} rotation={-6} expression="surprised" />
    <SoundMarks x={196} y={176} rotation={-50} />
  </Landscape>,
  <Landscape key="page-6" palette="snowyNight">
    <TiledHouse x={366} y={300} scale={1.1} isSnowy hasRedPaper />
    <Firework x={222} y={266} scale={1.1} />
    <Firework x={170} y={146} color="#F58A54" />
    <Firework x={300} y={126} scale={0.8} />
    <Stroke d="M272 252 232 172" color={paints.leaf} width={4} />
    <Firecrackers x={232} y={172} scale={1.2} />
    <Person character="redRobedTraveler" x={316} y={356} scale={1.25} arms="waving" expression="joyful" isFlipped />
    <Nian x={124} y={348} scale={1.05} rotation={6} gait="running" expression="scared" isFlipped hasShadow={false} />
  </Landscape>,
  <Landscape key="page-7" palette="snowyDawn" sky={<Sun x={330} y={176} color="#F29B76" />}>
    <TiledHouse x={200} y={296} scale={1.4} isSnowy hasRedPaper />
    <Stroke d="M0 84Q200 134 400 84" color={paints.wood} width={1.6} />
    <Lantern x={60} y={97} />
    <Lantern x={150} y={107} scale={0.8} />
    <Lantern x={250} y={107} scale={0.8} />
    <Lantern x={340} y={97} />
    <Person character="villager" x={66} y={352} scale={1.1} arms="waving" expression="joyful" isFlipped />
    <Person character="villageGirl" x={150} y={360} scale={0.85} arms="cheering" expression="joyful" />
    <Person character="grandmother" x={238} y={356} scale={1.1} arms="holding" expression="joyful">
      <DumplingBowl y={-32} scale={0.85} />
    </Person>
    <Person character="boy" x={324} y={358} scale={0.9} legs="running" arms="cheering" expression="joyful" isFlipped />
  </Landscape>,
];

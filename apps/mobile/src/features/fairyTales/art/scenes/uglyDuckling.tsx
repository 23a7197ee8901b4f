import { Duck, FlyingSwan, Swan } from '../characters/birds';
import { Person } from '../characters/Person';
import { paints } from '../paints';
import { Heart, SoundMarks } from '../props/effects';
import { Eggshell, Nest } from '../props/objects';
import { Cottage } from '../scenery/buildings';
import { Landscape } from '../scenery/Landscape';
import { BlossomTree, Cattails, FirTree, SilverGrass, WaterLily } from '../scenery/plants';
import { Cloud, Moon, Sparkle, Sun } from '../scenery/sky';
import { Stroke } from '../Stroke';

export const uglyDucklingScenes = [
  <Landscape key="page-1" palette="day" horizon="forest" sky={<Sun x={310} y={130} />}>
    <Cattails x={46} y={320} scale={1.5} />
    <Cattails x={362} y={326} scale={1.3} />
    <Duck plumage="brown" x={104} y={334} scale={2} expression="surprised" />
    <Duck plumage="gray" x={266} y={326} scale={1.55} isFlipped />
    <Eggshell x={268} y={330} scale={1.7} />
    <Nest x={262} y={346} scale={1.6} />
    <Duck plumage="yellow" x={166} y={366} scale={0.8} expression="joyful" />
    <Duck plumage="yellow" x={96} y={370} scale={0.75} />
  </Landscape>,
  <Landscape key="page-2" palette="day" horizon="forest" water="lake" sky={<Cloud x={110} y={140} scale={1.3} />}>
    <Cottage x={346} y={266} scale={0.55} />
    <Duck plumage="brown" x={86} y={302} scale={1.35} isSwimming expression="sad" />
    <Duck plumage="yellow" x={76} y={358} scale={0.9} isSwimming expression="joyful" />
    <Duck plumage="yellow" x={168} y={320} scale={0.85} isSwimming expression="surprised" />
    <Duck plumage="yellow" x={156} y={368} scale={0.9} isSwimming expression="joyful" />
    <SoundMarks x={208} y={282} scale={0.8} color={paints.cream} />
    <Duck plumage="gray" x={290} y={352} scale={1.55} isSwimming expression="sad" />
  </Landscape>,
  <Landscape key="page-3" palette="dusk" horizon="forest" sky={<Moon x={296} y={140} scale={0.9} />}>
    <Cottage x={66} y={262} scale={0.45} />
    <Cattails x={330} y={344} scale={1.6} color="#2F5244" />
    <Stroke d="M82 290l5 2M104 306l6 2M92 322l6 2M122 336l7 2" color="#2F5244" width={4} />
    <Duck plumage="gray" x={204} y={346} scale={1.8} rotation={5} expression="sad" />
    <SilverGrass x={52} y={392} scale={1.2} />
  </Landscape>,
  <Landscape
    key="page-4"
    palette="autumn"
    horizon="forest"
    water="lake"
    sky={<Sun x={300} y={226} scale={1.4} color="#F5A877" />}
  >
    <FlyingSwan x={250} y={164} scale={1.25} rotation={-8} />
    <FlyingSwan x={110} y={150} scale={0.85} rotation={-8} />
    <FlyingSwan x={170} y={222} scale={0.6} rotation={-8} />
    <Cattails x={50} y={366} scale={1.4} color="#96703A" />
    <Duck plumage="gray" x={170} y={354} scale={1.45} rotation={-10} isSwimming expression="surprised" />
  </Landscape>,
  <Landscape key="page-5" palette="snowyDay" horizon="forest" water="pond" isSnowing>
    <Cottage x={316} y={280} scale={0.9} isSnowy />
    <FirTree x={50} y={304} scale={1.5} color="#5C7F86" isSnowy />
    <Person character="farmer" x={172} y={356} scale={1.8} arms="holding" expression="serene" headTilt={8}>
      <Duck plumage="gray" x={6} y={-30} scale={0.62} expression="serene" />
    </Person>
    <Heart x={248} y={176} scale={1.2} />
  </Landscape>,
  <Landscape key="page-6" palette="day" horizon="forest" water="lake" sky={<Cloud x={220} y={120} />}>
    <BlossomTree x={56} y={274} scale={1.15} />
    <BlossomTree x={352} y={276} scale={0.85} />
    <Swan x={190} y={296} scale={1.05} rotation={180} isFlipped opacity={0.4} />
    <Swan x={190} y={312} scale={1.7} expression="surprised" />
    <Sparkle x={288} y={168} scale={1.5} color="#FFFFFF" />
    <WaterLily x={316} y={346} scale={1.1} />
    <WaterLily x={76} y={334} scale={0.9} />
  </Landscape>,
  <Landscape key="page-7" palette="dusk" horizon="forest" water="lake" sky={<Moon x={200} y={150} scale={1.4} />}>
    <FlyingSwan x={310} y={150} scale={0.55} isFlipped />
    <Swan x={112} y={342} scale={1.35} expression="serene" />
    <Swan x={284} y={348} scale={1.3} expression="joyful" isFlipped />
    <WaterLily x={198} y={372} />
    <Cattails x={34} y={320} scale={1.1} color="#2F5244" />
  </Landscape>,
];

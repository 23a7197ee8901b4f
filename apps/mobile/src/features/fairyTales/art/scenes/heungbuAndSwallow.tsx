import { FlyingSwallow, PerchedSwallow } from '../characters/birds';
import { Person } from '../characters/Person';
import { Heart, MudFountain } from '../props/effects';
import { Gourd, GourdHalf, Treasure } from '../props/food';
import { ThatchedHouse, TiledHouse } from '../scenery/buildings';
import { Landscape } from '../scenery/Landscape';
import { BlossomTree, Flower } from '../scenery/plants';
import { Cloud, Moon, Sparkle, Sun } from '../scenery/sky';
import { SoftShape, Stroke } from '../Stroke';

export const heungbuAndSwallowScenes = [
  <Landscape key="page-1" palette="day" sky={<Cloud x={200} y={130} scale={1.2} />}>
    <ThatchedHouse x={70} y={280} scale={0.85} />
    <TiledHouse x={316} y={286} scale={1.3} />
    <Person character="girl" x={56} y={350} scale={0.8} />
    <Person character="heungbu" x={130} y={352} scale={1.35} arms="waving" />
    <Treasure x={348} y={348} scale={0.7} />
    <Person character="nolbu" x={268} y={352} scale={1.4} arms="akimbo" expression="grumpy" />
  </Landscape>,
  <Landscape key="page-2" palette="day">
    <ThatchedHouse x={66} y={306} scale={1.5} />
    <BlossomTree x={346} y={304} scale={1.2} />
    <Person character="heungbu" x={180} y={354} scale={1.75} legs="seated" arms="offering" headTilt={-6} />
    <PerchedSwallow x={258} y={280} scale={1.3} isFlipped isBandaged />
    <Heart x={262} y={178} scale={1.2} />
    <Flower x={296} y={356} scale={1.2} />
  </Landscape>,
  <Landscape key="page-3" palette="day" sky={<Cloud x={330} y={120} />}>
    <BlossomTree x={60} y={310} scale={1.1} />
    <FlyingSwallow x={160} y={156} scale={1.7} rotation={12} hasSeed />
    <Person character="heungbu" x={268} y={352} scale={1.35} arms="cheering" expression="joyful" />
    <Person character="girl" x={166} y={354} scale={0.9} arms="waving" expression="joyful" />
    <Flower x={104} y={356} color="#F5A3B8" />
    <Flower x={338} y={352} />
  </Landscape>,
  <Landscape key="page-4" palette="dusk" sky={<Moon x={336} y={116} scale={0.75} />}>
    <ThatchedHouse x={196} y={326} scale={1.75} />
    <Stroke d="M84 326C60 270 96 250 84 220Q130 190 190 186T306 220" color="#557F58" width={4} />
    <Gourd x={122} y={216} scale={1.3} rotation={-16} />
    <Gourd x={198} y={190} scale={1.6} />
    <Gourd x={274} y={218} scale={1.35} rotation={16} />
    <Person character="mother" x={76} y={358} arms="startled" expression="joyful" />
    <Person character="girl" x={250} y={360} scale={0.7} arms="cheering" expression="joyful" />
    <Person character="heungbu" x={324} y={358} arms="waving" expression="surprised" isFlipped />
  </Landscape>,
  <Landscape key="page-5" palette="autumn">
    <Sun x={200} y={226} scale={2.2} color="#FDF0B8" />
    <Person character="heungbu" x={78} y={348} scale={1.25} arms="cheering" expression="joyful" />
    <Person character="mother" x={324} y={348} scale={1.22} arms="startled" expression="joyful" />
    <GourdHalf x={200} y={352} scale={1.8} />
    <Treasure x={200} y={292} scale={1.7} />
    <Sparkle x={140} y={160} scale={1.5} color="#FFFFFF" />
    <Sparkle x={268} y={150} scale={1.8} color="#FFFFFF" />
  </Landscape>,
  <Landscape key="page-6" palette="autumn" sky={<Cloud x={290} y={140} scale={1.3} color="#A79AA0" />}>
    <TiledHouse x={320} y={286} scale={0.9} rotation={14} />
    <SoftShape d="M50 352q20-22 110-14t170 0q40 16-20 28t-150 2t-110-16" color="#8A6844" />
    <GourdHalf x={124} y={352} scale={1.5} />
    <MudFountain x={124} y={304} scale={1.2} />
    <Person
      character="nolbu"
      x={272}
      y={352}
      scale={1.45}
      rotation={8}
      legs="seated"
      arms="cheering"
      expression="crying"
    >
      <Stroke d="M-10-54h.1M8-34l2 4M-14-26h.1" color="#8A6844" width={10} />
    </Person>
  </Landscape>,
  <Landscape key="page-7" palette="dawn" sky={<Sun x={200} y={170} scale={1.2} />}>
    <TiledHouse x={200} y={290} scale={1.15} />
    <BlossomTree x={36} y={300} />
    <FlyingSwallow x={96} y={132} scale={0.8} />
    <FlyingSwallow x={310} y={142} scale={0.7} isFlipped />
    <Person character="mother" x={66} y={356} scale={1.05} arms="holding" />
    <Person character="heungbu" x={152} y={354} scale={1.3} arms="offering" expression="joyful" />
    <Person character="nolbu" x={254} y={354} scale={1.3} arms="offering" expression="serene" isFlipped />
    <Person character="girl" x={336} y={358} scale={0.8} arms="cheering" expression="joyful" />
  </Landscape>,
];

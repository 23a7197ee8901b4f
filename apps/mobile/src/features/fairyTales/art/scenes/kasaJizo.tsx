import type { ComponentProps } from 'react';

import { StrawHat } from '../characters/headwear';
import { Jizo } from '../characters/Jizo';
import { Person } from '../characters/Person';
import { paints } from '../paints';
import { Heart, MusicNote } from '../props/effects';
import { Fish, RiceBale, RiceCakes } from '../props/food';
import { Campfire, HatStack, Sled } from '../props/objects';
import { ThatchedHouse, TiledHouse } from '../scenery/buildings';
import { Landscape } from '../scenery/Landscape';
import { FirTree } from '../scenery/plants';
import { Room } from '../scenery/Room';
import { Moon, Sun } from '../scenery/sky';
import { Stroke } from '../Stroke';

function JizoRow({
  headCoverings,
  y,
}: {
  headCoverings: readonly ComponentProps<typeof Jizo>['headCovering'][];
  y: number;
}) {
  return headCoverings.map((headCovering, index) => (
    <Jizo key={index} x={62 + index * 55} y={y} scale={0.86} headCovering={headCovering} />
  ));
}

export const kasaJizoScenes = [
  <Room key="page-1" rugColor="#A9B57C">
    <Person character="hatWeaver" x={138} y={350} scale={1.5} legs="seated" arms="holding" headTilt={6}>
      <StrawHat y={-34} scale={0.85} />
    </Person>
    <Person
      character="grandmother"
      x={244}
      y={350}
      scale={1.42}
      legs="seated"
      arms="holding"
      expression="joyful"
      headTilt={-6}
    />
    <HatStack x={328} y={356} />
  </Room>,
  <Landscape key="page-2" palette="snowyDay" isSnowing>
    <TiledHouse x={76} y={290} scale={1.05} isSnowy />
    <TiledHouse x={322} y={296} scale={1.15} isSnowy />
    <Person character="villager" x={66} y={326} scale={0.8} isFlipped />
    <Person character="boy" x={340} y={330} scale={0.65} legs="running" />
    <Person character="hatWeaverInScarf" x={176} y={352} scale={1.5} arms="waving" expression="sad" />
    <HatStack x={268} y={350} scale={1.15} />
  </Landscape>,
  <Landscape key="page-3" palette="snowyDay" horizon="forest" isSnowing>
    <FirTree x={340} y={262} scale={1.6} color="#5C7F86" isSnowy />
    <JizoRow y={262} headCoverings={['snow', 'snow', 'snow', 'snow', 'snow', 'snow']} />
    <Person character="hatWeaverInScarf" x={146} y={364} scale={0.95} arms="startled" expression="sad" />
    <HatStack x={228} y={356} scale={0.9} />
  </Landscape>,
  <Landscape key="page-4" palette="snowyDay" horizon="forest" isSnowing>
    <FirTree x={330} y={270} scale={1.6} color="#5C7F86" isSnowy />
    <Jizo x={92} y={262} scale={0.8} headCovering="strawHat" />
    <Jizo x={158} y={260} scale={0.8} headCovering="strawHat" />
    <Jizo x={224} y={262} scale={0.8} headCovering="strawHat" />
    <Jizo x={62} y={360} scale={1} headCovering="strawHat" />
    <Jizo x={140} y={360} scale={1} headCovering="strawHat" />
    <Jizo x={218} y={360} scale={1} headCovering="headscarf" />
    <Person character="hatWeaver" x={304} y={356} scale={1.4} arms="offering" expression="joyful" isFlipped />
    <Heart x={274} y={166} scale={1.2} />
  </Landscape>,
  <Room key="page-5" rugColor="#A9B57C">
    <Person character="hatWeaver" x={122} y={350} scale={1.5} legs="seated" arms="offering" />
    <Person
      character="grandmother"
      x={282}
      y={350}
      scale={1.42}
      legs="seated"
      arms="holding"
      expression="serene"
      headTilt={-10}
    />
    <Campfire x={206} y={362} />
    <Heart x={196} y={196} scale={1.3} />
  </Room>,
  <Landscape key="page-6" palette="snowyNight" horizon="forest" sky={<Moon x={110} y={140} />} isSnowing>
    <ThatchedHouse x={356} y={250} scale={0.55} isSnowy />
    <Stroke d="M140 336Q240 322 346 318" color={paints.straw} width={3} />
    <Sled x={88} y={350}>
      <RiceBale x={-26} />
      <RiceBale x={26} />
      <RiceBale y={-28} />
      <RiceCakes y={-57} />
    </Sled>
    <Jizo x={196} y={296} scale={0.7} rotation={6} headCovering="strawHat" />
    <Jizo x={256} y={296} scale={0.7} rotation={-4} headCovering="strawHat" />
    <Jizo x={314} y={298} scale={0.7} rotation={6} headCovering="strawHat" />
    <Jizo x={186} y={364} scale={0.8} rotation={8} headCovering="headscarf" expression="joyful" />
    <Jizo x={262} y={364} scale={0.8} rotation={8} headCovering="strawHat" expression="joyful" />
    <Jizo x={336} y={364} scale={0.8} rotation={8} headCovering="strawHat" expression="joyful" />
    <MusicNote x={226} y={196} />
  </Landscape>,
  <Landscape key="page-7" palette="snowyDawn" sky={<Sun x={290} y={172} scale={1.3} color="#F29B76" />}>
    <ThatchedHouse x={116} y={296} scale={1.4} isSnowy />
    <Person character="grandmother" x={82} y={354} scale={1.2} arms="startled" expression="joyful" />
    <Person character="hatWeaver" x={176} y={354} scale={1.28} arms="cheering" expression="joyful" />
    <RiceBale x={268} y={350} scale={1.15} />
    <RiceBale x={332} y={350} scale={1.15} />
    <RiceBale x={300} y={318} scale={1.15} />
    <RiceCakes x={300} y={284} scale={1.1} />
    <Fish x={262} y={356} scale={1.2} />
  </Landscape>,
];

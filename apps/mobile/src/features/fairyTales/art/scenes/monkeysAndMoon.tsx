import { Monkey } from '../characters/forestAnimals';
import { paints } from '../paints';
import { MoonReflection, SleepMarks, SoundMarks, Splash } from '../props/effects';
import { Landscape } from '../scenery/Landscape';
import { BoughTree, Cattails, PineTree, WaterLily } from '../scenery/plants';
import { Moon } from '../scenery/sky';
import { SoftShape, Stroke } from '../Stroke';

export const monkeysAndMoonScenes = [
  <Landscape key="page-1" palette="night" sky={<Moon x={326} y={176} scale={1.1} />}>
    <BoughTree x={44} y={350} />
    <Monkey x={186} y={240} scale={1.15} rotation={6} arms="reaching" expression="joyful" hasShadow={false} />
    <Monkey x={116} y={352} scale={1.25} age="elder" expression="serene" />
    <Monkey x={268} y={354} scale={1.1} age="young" arms="cheering" expression="joyful" />
  </Landscape>,
  <Landscape key="page-2" palette="night" horizon="forest" water="pond">
    <MoonReflection x={268} y={334} scale={1.3} />
    <Cattails x={360} y={310} color="#3F6F5E" />
    <WaterLily x={172} y={366} scale={0.9} />
    <Monkey x={104} y={326} scale={1.7} rotation={8} age="young" arms="pointingDown" expression="surprised" />
    <SoundMarks x={160} y={186} rotation={-36} scale={1.2} />
  </Landscape>,
  <Landscape key="page-3" palette="night" horizon="forest" water="pond">
    <BoughTree x={20} y={330} />
    <MoonReflection x={240} y={342} scale={1.15} />
    <Monkey x={82} y={346} scale={1.2} age="young" arms="pointingDown" expression="sad" />
    <Monkey x={164} y={288} scale={1.15} arms="cheering" expression="scared" />
    <Monkey x={254} y={282} scale={1.25} age="elder" arms="pointingUp" expression="surprised" />
    <Monkey x={340} y={286} scale={1.05} arms="pointingDown" expression="surprised" isFlipped />
  </Landscape>,
  <Landscape key="page-4" palette="night" water="pond">
    <MoonReflection x={224} y={348} scale={1.15} />
    <BoughTree x={44} y={316} />
    <Monkey x={224} y={102} scale={0.85} rotation={180} age="elder" arms="reaching" hasShadow={false} />
    <Monkey x={224} y={178} scale={0.82} rotation={180} arms="reaching" expression="joyful" hasShadow={false} />
    <Monkey x={224} y={251} scale={0.75} rotation={180} age="young" arms="reaching" hasShadow={false} />
    <Monkey x={92} y={346} arms="cheering" expression="joyful" />
    <Cattails x={352} y={320} color="#3F6F5E" />
  </Landscape>,
  <Landscape key="page-5" palette="night" horizon="forest" water="lake">
    <MoonReflection x={200} y={332} scale={1.7} isBroken />
    <Splash x={200} y={312} scale={2.6} />
    <Stroke d="M0 40Q180 4 330 22" color={paints.bark} width={20} />
    <Monkey x={200} y={22} scale={1.5} rotation={180} arms="reaching" expression="surprised" hasShadow={false} />
    <Monkey
      x={200}
      y={156}
      scale={1.55}
      rotation={180}
      age="young"
      arms="reaching"
      expression="surprised"
      hasShadow={false}
    />
    <WaterLily x={66} y={330} />
    <WaterLily x={338} y={352} scale={1.1} />
  </Landscape>,
  <Landscape key="page-6" palette="night" sky={<Moon x={244} y={150} scale={1.7} />}>
    <PineTree x={50} y={296} scale={1.1} />
    <Monkey x={118} y={350} scale={1.5} age="elder" arms="pointingUp" expression="joyful" />
    <Monkey x={230} y={356} scale={1.05} age="young" arms="cheering" expression="joyful" />
    <Monkey x={320} y={350} scale={1.25} expression="surprised" isFlipped />
  </Landscape>,
  <Landscape key="page-7" palette="night" water="pond" sky={<Moon x={320} y={166} scale={1.05} />}>
    <MoonReflection x={306} y={336} scale={0.9} />
    <BoughTree x={36} y={340} />
    <SoftShape d="M0 330Q140 300 226 344T200 400H0z" color="#2C4C5A" />
    <Monkey x={86} y={346} scale={1.3} rotation={8} age="elder" expression="serene" />
    <Monkey x={198} y={348} scale={1.2} rotation={-10} expression="serene" isFlipped />
    <Monkey x={142} y={358} scale={0.9} age="young" expression="serene" />
    <SleepMarks x={150} y={222} scale={1.2} />
  </Landscape>,
];

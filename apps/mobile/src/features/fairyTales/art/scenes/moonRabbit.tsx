import { Fox, Monkey, Rabbit } from '../characters/forestAnimals';
import { Person } from '../characters/Person';
import { paints } from '../paints';
import { Heart, Splash } from '../props/effects';
import { Basket, Fish, Mortar, Persimmon, RiceCakes } from '../props/food';
import { Campfire, WalkingStick } from '../props/objects';
import { Landscape } from '../scenery/Landscape';
import { FirTree, RoundTree, SilverGrass } from '../scenery/plants';
import { Cloud, Glow, Moon, Sparkle, Sun } from '../scenery/sky';

export const moonRabbitScenes = [
  <Landscape key="page-1" palette="night" horizon="forest" sky={<Moon x={200} y={168} scale={2.4} />}>
    <Cloud x={56} y={176} scale={1.3} color="#5C68A4" />
    <Cloud x={356} y={128} color="#4A5592" />
    <Rabbit x={196} y={346} scale={1.55} />
    <SilverGrass x={50} y={390} scale={1.4} />
    <SilverGrass x={92} y={398} />
    <SilverGrass x={322} y={392} scale={1.5} />
  </Landscape>,
  <Landscape key="page-2" palette="autumn" sky={<Sun x={150} y={140} />}>
    <RoundTree x={330} y={312} scale={1.35} color="#D9783F" />
    <Person
      character="traveler"
      x={300}
      y={346}
      scale={1.4}
      legs="seated"
      arms="holding"
      expression="sad"
      headTilt={-10}
    />
    <WalkingStick x={356} y={346} scale={1.3} rotation={6} />
    <Fox x={76} y={326} scale={1.1} expression="surprised" />
    <Monkey x={146} y={318} scale={1.1} expression="surprised" />
    <Rabbit x={192} y={356} scale={1.2} arms="pointingDown" expression="surprised" />
  </Landscape>,
  <Landscape key="page-3" palette="autumn" water="pond" sky={<Cloud x={320} y={140} color={paints.cream} />}>
    <RoundTree x={96} y={316} scale={1.6} color="#8AA36B" fruitColor={paints.orange} />
    <Monkey x={112} y={352} scale={1.45} arms="holding" expression="joyful">
      <Persimmon x={-8} y={-22} scale={0.85} />
      <Persimmon x={10} y={-24} scale={0.85} />
    </Monkey>
    <Splash x={322} y={338} scale={1.1} rotation={30} color="#E5F3F6" />
    <Fox x={284} y={344} scale={1.45} arms="holding" expression="joyful">
      <Fish x={3} y={-24} rotation={-14} />
    </Fox>
  </Landscape>,
  <Landscape key="page-4" palette="dusk" horizon="forest">
    <FirTree x={52} y={330} scale={1.9} />
    <FirTree x={356} y={322} scale={1.5} />
    <Rabbit x={186} y={346} scale={1.75} expression="sad" />
    <Basket x={278} y={352} scale={1.5} rotation={-10} />
    <SilverGrass x={96} y={396} scale={1.1} />
  </Landscape>,
  <Landscape key="page-5" palette="night" horizon="forest" sky={<Moon x={304} y={134} />}>
    <Person
      character="traveler"
      x={150}
      y={346}
      scale={1.65}
      legs="seated"
      arms="holding"
      expression="serene"
      headTilt={8}
    />
    <Rabbit x={178} y={352} scale={0.95} rotation={-10} expression="serene" hasShadow={false} />
    <Heart x={222} y={208} scale={1.2} />
    <Monkey x={66} y={352} scale={0.95} expression="serene" />
    <Fox x={330} y={340} scale={1.05} isFlipped />
    <Campfire x={260} y={356} scale={1.15} />
  </Landscape>,
  <Landscape key="page-6" palette="night" horizon="forest" sky={<Moon x={240} y={166} scale={2.2} />}>
    <Person character="moonSpirit" x={244} y={282} scale={1.3} arms="cheering" expression="joyful" hasShadow={false} />
    <Cloud x={244} y={300} scale={1.6} color="#DDE2FA" />
    <Sparkle x={140} y={170} scale={1.6} />
    <Sparkle x={336} y={236} scale={1.4} />
    <Sparkle x={168} y={250} />
    <Monkey x={62} y={340} expression="surprised" />
    <Fox x={334} y={356} isFlipped expression="surprised" />
    <Rabbit x={136} y={354} scale={1.2} arms="cheering" expression="joyful" />
  </Landscape>,
  <Landscape key="page-7" palette="night">
    <Glow x={200} y={182} scale={2.9} />
    <Sun x={200} y={182} scale={2.9} color="#F7DF92" />
    <Rabbit x={168} y={240} scale={1.1} arms="pointingDown" expression="joyful" hasShadow={false} />
    <Mortar x={238} y={242} scale={0.95} />
    <Monkey x={110} y={358} scale={0.9} arms="pointingUp" expression="joyful" />
    <Fox x={290} y={358} scale={0.9} arms="pointingUp" expression="joyful" isFlipped />
    <RiceCakes x={200} y={358} scale={0.9} />
    <SilverGrass x={36} y={390} scale={1.3} />
    <SilverGrass x={350} y={394} scale={1.3} />
  </Landscape>,
];

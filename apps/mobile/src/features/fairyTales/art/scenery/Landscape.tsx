import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { paints } from '../paints';
import { SoftShape, Stroke } from '../Stroke';
import { landscapePalettes, type LandscapePalette } from './palettes';
import { Fern, FirTree } from './plants';
import { Snowfall, Stars } from './sky';

const waterShapes = {
  pond: 'M120 312C150 284 330 280 400 292V392C300 402 150 396 116 362Q100 334 120 312',
  lake: 'M0 280Q200 262 400 280V400H0z',
};

interface LandscapeProps {
  palette: keyof typeof landscapePalettes;
  horizon?: 'mountains' | 'forest';
  water?: keyof typeof waterShapes;
  isSnowing?: boolean;
  /** Drawn behind the horizon. */
  sky?: ReactNode;
  children: ReactNode;
}

const distantRidge = 'M90 290Q150 206 180 210T236 244Q290 180 320 190T400 240V300z';

const forestTrees = [
  [18, 262, 0.9],
  [58, 250, 0.65],
  [104, 246, 0.8],
  [150, 250, 0.5],
  [262, 282, 0.6],
  [304, 286, 0.85],
  [346, 280, 0.65],
  [386, 268, 1],
] as const;

/** An outdoor background. Characters stand between y = 300 and y = 355. */
export function Landscape({ palette, horizon = 'mountains', water, isSnowing = false, sky, children }: LandscapeProps) {
  const gradientId = useId();
  const colors: LandscapePalette = landscapePalettes[palette];
  const [farHill, middleHill, nearHill] = colors.hills;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.sky[0]} />
          <Stop offset="0.4" stopColor={colors.sky[1]} />
          <Stop offset="0.68" stopColor={colors.sky[2]} />
        </LinearGradient>
      </Defs>
      <Rect width={400} height={400} fill={`url(#${gradientId})`} />
      {colors.hasStars && <Stars />}
      {sky}
      {horizon === 'mountains' ? (
        <>
          <Path d={distantRidge} fill={colors.sky[2]} />
          <Path d={distantRidge} fill={colors.mountains} opacity={0.55} />
          <Path d="M0 220Q40 164 66 176T130 240L230 280Q300 204 336 216T400 250V310H0z" fill={colors.mountains} />
        </>
      ) : (
        forestTrees.map(([x, y, scale]) => <FirTree key={x} x={x} y={y} scale={scale} color={colors.mountains} />)
      )}
      <Path d="M0 244Q120 222 220 254T400 240V310H0z" fill={colors.mountains} />
      <Path d="M0 262C90 226 160 236 230 266S350 280 400 254V400H0z" fill={farHill} />
      <Path d="M0 300C90 280 160 282 230 298S350 306 400 290V400H0z" fill={middleHill} />
      <Path d="M0 346C90 330 160 334 230 344S350 350 400 336V400H0z" fill={nearHill} />
      {water ? (
        <>
          <SoftShape d={waterShapes[water]} color={colors.water} />
          <Stroke
            d="M150 312h30M330 304h34M140 366h22M320 376h40M348 340h20"
            color={paints.snow}
            width={2}
            opacity={0.3}
          />
        </>
      ) : (
        !colors.isSnowy && (
          <Stroke
            d="M70 366l-3-7m3 7 3-8M196 378l-3-7m3 7 3-8M322 368l-3-7m3 7 3-8M28 318l-2-5m2 5 2-6M372 318l-2-5m2 5 2-6"
            color={colors.foliage}
            width={1.8}
            opacity={0.6}
          />
        )
      )}
      {children}
      {!colors.isSnowy && (
        <>
          <Fern x={10} y={406} scale={1.15} color={colors.foliage} />
          <Fern x={392} y={410} scale={1.05} color={colors.foliage} />
        </>
      )}
      {isSnowing && <Snowfall />}
    </>
  );
}

import type { PlantStage } from '@devotional/domain';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme, type Colour } from '../theme';
import drawings from './drawings.json';

/** A filled path, a stroke of some width, or the one leaf at `[x, y, degrees, scale]`. */
interface Shape {
  colour: string;
  path?: string;
  width?: number;
  leaf?: number[];
}

const LEAF = 'M0 0C5-9 19-10 30 0C19 9 6 8 0 0Z';
export const CANVAS = { viewBox: '0 0 200 200', width: '100%', height: '100%', 'aria-hidden': true };

export function Ground(): ReactElement {
  const theme = useTheme();
  return (
    <Svg {...CANVAS}>
      <Circle cx={100} cy={98} r={90} fill={theme.wash} />
      <Path d="M36 182Q100 150 164 182Q100 196 36 182Z" fill={theme.soil} />
    </Svg>
  );
}

export const PlantDrawing = memo(function PlantDrawing({ stage }: { stage: PlantStage }): ReactElement {
  const theme = useTheme();
  const shapes: Shape[] = drawings[stage];
  return (
    <Svg {...CANVAS}>
      {shapes.map(({ colour, path = LEAF, width, leaf }, index) => {
        const paint = theme[colour as Colour];
        return width ? (
          <Path key={index} d={path} fill="none" stroke={paint} strokeWidth={width} strokeLinecap="round" />
        ) : (
          <Path
            key={index}
            d={path}
            fill={paint}
            transform={leaf && `translate(${leaf[0]} ${leaf[1]}) rotate(${leaf[2]}) scale(${leaf[3]})`}
          />
        );
      })}
    </Svg>
  );
});

import { memo, type ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme, type Theme } from '../theme';
import { CANVAS } from './plant-drawing';

interface Addition {
  name: string;
  draw(theme: Theme): ReactElement;
}

function flower(theme: Theme, x: number, y: number, petal: string, height = 11): ReactElement {
  return (
    <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
      <Path
        d={`M0 0Q1 ${-height / 2} 0 ${-height}`}
        fill="none"
        stroke={theme.leaf}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path
        d={`M0 ${-height}m0-1.8h.01m1.7 1.2h.01m-.65 2h.01m-2.1 0h.01m-.65-2h.01`}
        stroke={petal}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Circle cy={-height} r={0.9} fill={theme.fruit} />
    </G>
  );
}

function bird(theme: Theme, place: string, feathers: string): ReactElement {
  return (
    <G transform={place}>
      <Path d="M-9-5L-4-3Q-1-4 1-7A3 3 0 0 1 6-6Q6 1-1 1Q-5 1-9-5Z" fill={feathers} />
      <Path d="M6-7L9-6L6-5Z" fill={theme.fruit} />
      <Circle cx={4} cy={-6.4} r={0.6} fill={theme.paper} />
    </G>
  );
}

const ADDITIONS: Addition[] = [
  {
    name: 'wildflowers',
    draw: (theme) => <>{[flower(theme, 60, 180, theme.clay), flower(theme, 68, 178, theme.blossom, 15)]}</>,
  },
  { name: 'a robin', draw: (theme) => bird(theme, 'translate(124 172) scale(-1.1 1.1)', theme.clay) },
  {
    name: 'a butterfly',
    draw: (theme) => (
      <G transform="translate(44 132) rotate(-20)">
        <Path d="M0 0C-9-10-11 1-3 1C-8 6-2 8 0 2C2 8 8 6 3 1C11 1 9-10 0 0Z" fill={theme.fruit} />
        <Path d="M0-2V4" stroke={theme.bark} strokeWidth={1.2} strokeLinecap="round" />
      </G>
    ),
  },
  { name: 'a pool', draw: (theme) => <Ellipse cx={104} cy={183} rx={17} ry={3.4} fill={theme.water} /> },
  {
    name: 'a swing',
    draw: (theme) => (
      <Path
        d="M68 118V152M80 122V152M65 152H83"
        fill="none"
        stroke={theme.bark}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
    ),
  },
  {
    name: 'a lamb',
    draw: (theme) => (
      <G transform="translate(146 171)">
        <Path d="M-4 2V9M4 2V9" stroke={theme.bark} strokeWidth={1.6} strokeLinecap="round" />
        <Path
          d="M-4 0h.01M0-2h.01M4 0h.01M0 2h.01"
          stroke={theme.blossom}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Ellipse cx={-9} cy={-3} rx={3.2} ry={2.4} fill={theme.bark} />
      </G>
    ),
  },
  { name: 'a bluebird', draw: (theme) => bird(theme, 'translate(152 134) rotate(-15)', theme.water) },
];

// An irrational turn never puts two blossoms in one place, however many there are.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function blossomAt(index: number): { cx: number; cy: number } {
  const reach = Math.sqrt(((index + 1) * Math.SQRT2) % 1);
  return {
    cx: 100 + 56 * reach * Math.cos(index * GOLDEN_ANGLE),
    cy: 72 + 42 * reach * Math.sin(index * GOLDEN_ANGLE),
  };
}

/** "wildflowers, a robin and a butterfly" */
export function describeGarden(additions: number): string {
  const blossoms = additions - ADDITIONS.length;
  const names = ADDITIONS.slice(0, additions).map(({ name }) => name);
  if (blossoms > 0) names.push(blossoms === 1 ? 'a blossom' : `${blossoms} blossoms`);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

export function nameOfNextAddition(additions: number): string {
  return ADDITIONS[additions]?.name ?? 'a new blossom';
}

/** What has come to the garden since the tree was grown: a few visitors, and then a blossom each time. */
export const Garden = memo(function Garden({ additions }: { additions: number }): ReactElement {
  const theme = useTheme();
  return (
    <Svg {...CANVAS}>
      {ADDITIONS.slice(0, additions).map(({ name, draw }) => (
        <G key={name}>{draw(theme)}</G>
      ))}
      {Array.from({ length: additions - ADDITIONS.length }, (_, index) => (
        <Circle
          key={index}
          {...blossomAt(index)}
          r={1.9}
          fill={theme.fruit}
          stroke={theme.blossom}
          strokeWidth={2.4}
        />
      ))}
    </Svg>
  );
});

import { ActionIcon, Group } from '@mantine/core';
import type { ReactElement } from 'react';

const STROKES = {
  up: 'M6 14l6-6 6 6',
  down: 'M6 10l6 6 6-6',
  left: 'M14 6l-6 6 6 6',
  right: 'M10 6l6 6-6 6',
  remove: 'M7 7l10 10M17 7L7 17',
};

interface IconButtonProps {
  icon: keyof typeof STROKES;
  label: string;
  /** Left out, the button is dimmed but keeps the keyboard's focus. */
  onClick?: () => void;
}

export function IconButton({ icon, label, onClick }: IconButtonProps): ReactElement {
  return (
    <ActionIcon
      aria-label={label}
      title={label}
      aria-disabled={!onClick}
      opacity={onClick ? 1 : 0.3}
      onClick={onClick}
    >
      <svg width="22" height="22" viewBox="0 0 24 24" fill="none" aria-hidden>
        <path
          d={STROKES[icon]}
          stroke="currentColor"
          strokeWidth="2"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </svg>
    </ActionIcon>
  );
}

interface MoveButtonsProps {
  name: string;
  index: number;
  count: number;
  onMove: (to: number) => void;
}

export function MoveButtons({ name, index, count, onMove }: MoveButtonsProps): ReactElement {
  const moveTo = (to: number): (() => void) | undefined =>
    to >= 0 && to < count ? () => onMove(to) : undefined;
  return (
    <Group gap={0} wrap="nowrap">
      <IconButton icon="up" label={`Move ${name} up`} onClick={moveTo(index - 1)} />
      <IconButton icon="down" label={`Move ${name} down`} onClick={moveTo(index + 1)} />
    </Group>
  );
}

import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import type { PieceId, PieceSummary } from '../server/contract';
import { describePlace } from './wording';

const SECTIONS = {
  devotional: 'calendar',
  path: 'paths',
  lesson: 'paths',
  studyNote: 'library',
  bookNotes: 'library',
};

export function pieceAddress({ kind, key }: PieceId, section = SECTIONS[kind]): string {
  return `/${section}/${kind}/${encodeURI(key)}`;
}

/** Ids never change, since members' progress hangs on them, so a new one owes nothing to a title. */
export function newSlug(): string {
  return crypto.randomUUID().slice(0, 8);
}

export function PieceTags({ piece }: { piece: PieceSummary }): ReactElement {
  return (
    <Group gap={6}>
      {piece.kind === 'lesson' && <span className="tag">{piece.isIntro ? 'Introductory' : 'Premium'}</span>}
      {!piece.published && (
        <span className="tag" data-tone="gold">
          Not published
        </span>
      )}
      {piece.hasDraft && (
        <span className="tag" data-tone="gold">
          Draft
        </span>
      )}
      {piece.reviewed && (
        <span className="tag" data-tone="moss">
          Reviewed
        </span>
      )}
    </Group>
  );
}

export function PieceRow({ piece, section }: { piece: PieceSummary; section?: string }): ReactElement {
  const { kind, key, title, detail } = piece;
  return (
    <Link className="row" to={pieceAddress(piece, section)}>
      <div>
        <Text className="serif" size="lg">
          {title}
        </Text>
        <div className="caption">{kind === 'devotional' ? `${describePlace(key)} · ${detail}` : detail}</div>
      </div>
      <PieceTags piece={piece} />
    </Link>
  );
}

import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import type { Fields, Piece, Version, Writing } from '../server/contract';
import { pieceRoute, useRead } from '../server/queries';
import { Loaded } from '../ui/page';
import { formatTime } from '../ui/wording';
import { Preview } from './preview';

const DEEDS: Record<Version['action'], string> = {
  draft: 'Draft saved',
  publish: 'Published',
  discard: 'Draft discarded',
  unpublish: 'Unpublished',
  review: 'Marked as reviewed',
  unreview: 'Review mark removed',
  import: 'Imported',
  library: 'The starter library’s version',
};

interface HistoryProps {
  piece: Piece;
  onRestore: (fields: Fields) => void;
}

function Entry({
  piece,
  onRestore,
  version: { action, author, at, fields },
}: HistoryProps & { version: Version }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Stack component="li" py="sm" gap="xs">
      <Group gap="xs">
        <div style={{ flex: '1 1 200px' }}>
          <Text fw={600}>{DEEDS[action]}</Text>
          {fields && 'title' in fields && <Text className="serif">{fields.title}</Text>}
          {at && (
            <div className="caption">
              {formatTime(at)}, by {author}
            </div>
          )}
        </div>
        {fields && (
          <Group gap={4} wrap="nowrap">
            <Button variant="subtle" size="sm" aria-expanded={shown} onClick={() => setShown(!shown)}>
              {shown ? 'Hide' : 'Read'}
            </Button>
            <Button variant="default" size="sm" onClick={() => onRestore(fields)}>
              Restore
            </Button>
          </Group>
        )}
      </Group>
      {shown && <Preview pieceKey={piece.key} writing={{ kind: piece.kind, fields } as Writing} />}
    </Stack>
  );
}

function Versions({ before, ...props }: HistoryProps & { before?: number }): ReactElement {
  const [showsEarlier, setShowsEarlier] = useState(false);
  const page = useRead<{ versions: Version[]; more: boolean }>(
    `${pieceRoute(props.piece)}/history${before ? `?before=${before}` : ''}`,
  );
  return (
    <Loaded query={page}>
      {({ versions, more }) => (
        <>
          {versions.length === 0 && (
            <Text c="dimmed">Each draft that you save or publish will be kept here.</Text>
          )}
          <ol className="rows">
            {versions.map((version) => (
              <Entry key={version.revision} version={version} {...props} />
            ))}
          </ol>
          {more && !showsEarlier && (
            <Button variant="subtle" onClick={() => setShowsEarlier(true)}>
              Show earlier versions
            </Button>
          )}
          {more && showsEarlier && <Versions before={versions.at(-1)?.revision} {...props} />}
        </>
      )}
    </Loaded>
  );
}

export function History({ onClose, ...props }: HistoryProps & { onClose: () => void }): ReactElement {
  return (
    <Modal opened onClose={onClose} title="History" size="lg">
      <Versions {...props} />
    </Modal>
  );
}

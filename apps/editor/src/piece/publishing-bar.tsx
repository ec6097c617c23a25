import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Piece, Writing } from '../server/contract';
import { messageOf } from '../server/session';
import { Preview } from './preview';
import type { OpenPiece } from './use-piece';

function standing({ published, hasDraft, fromLibrary, beneath }: Piece): string {
  if (hasDraft)
    return published
      ? 'A draft. Members still read the published version.'
      : 'A draft. Members don’t see it.';
  if (published) return fromLibrary ? 'Published, from the starter library.' : 'Published.';
  return beneath ? 'Members read the yearly devotional until you publish this.' : 'Not published.';
}

export function PublishingBar({ open }: { open: OpenPiece }): ReactElement {
  const { piece, isUnsaved, outcome, pending, error, theirs, act, settle } = open;
  return (
    <Group className="publishing" justify="flex-end" gap="xs">
      <Text flex="1 1 220px" size="sm" role="status" c={error ? 'var(--clay)' : undefined}>
        {error ? messageOf(error) : isUnsaved ? 'Unsaved changes.' : (outcome ?? standing(piece))}
      </Text>
      <Button variant="default" aria-busy={pending === 'draft'} onClick={() => act('draft')}>
        {pending === 'draft' ? 'Saving…' : 'Save draft'}
      </Button>
      <Button aria-busy={pending === 'publish'} onClick={() => act('publish')}>
        {pending === 'publish' ? 'Publishing…' : 'Publish'}
      </Button>
      {theirs && (
        <Modal
          opened
          onClose={() => undefined}
          withCloseButton={false}
          title="Another editor changed this"
          size="lg"
        >
          <Stack>
            <Text>
              Your change was not saved. Their version is below, and stays in the history whichever you
              choose.
            </Text>
            <Group gap="xs">
              <Button onClick={() => settle('mine')}>Keep editing mine</Button>
              <Button variant="default" onClick={() => settle('theirs')}>
                Drop mine and use theirs
              </Button>
            </Group>
            <Text className="label" size="sm">
              {standing(theirs)}
            </Text>
            <Preview
              pieceKey={theirs.key}
              writing={{ kind: theirs.kind, fields: theirs.fields } as Writing}
            />
          </Stack>
        </Modal>
      )}
    </Group>
  );
}

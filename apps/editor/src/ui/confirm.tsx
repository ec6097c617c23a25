import { Button, Group, Modal, Text } from '@mantine/core';
import type { ReactElement } from 'react';

export interface Question {
  title: string;
  detail: string;
  yes: string;
  onYes: () => void;
}

export function Confirm({ title, detail, yes, onYes, onNo }: Question & { onNo: () => void }): ReactElement {
  return (
    <Modal opened onClose={onNo} title={title}>
      <Text>{detail}</Text>
      <Group justify="flex-end" mt="lg" gap="xs">
        <Button variant="default" onClick={onNo} data-autofocus>
          Cancel
        </Button>
        <Button onClick={onYes}>{yes}</Button>
      </Group>
    </Modal>
  );
}

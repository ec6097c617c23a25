import { Button, Group, NativeSelect, NumberInput, Stack, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import type { FieldsOf, Piece, PieceSummary } from '../server/contract';
import { usePieces } from '../server/queries';
import { MoveButtons } from '../ui/icon-button';
import { newSlug, pieceAddress, PieceRow } from '../ui/piece-row';
import { LEVEL_NAMES } from '../ui/wording';
import { Field, useEditing, useFindings } from './fields';

/** A path's lessons as its form arranges them, with any that are newer at the end. */
export function useLessons(pathKey: string, { lessonOrder }: FieldsOf<'path'>): PieceSummary[] {
  const lessons = usePieces('lesson').data?.pieces.filter(({ key }) => key.startsWith(`${pathKey}.`)) ?? [];
  return [
    ...lessonOrder.flatMap((id) => lessons.filter(({ key }) => key === id)),
    ...lessons.filter(({ key }) => !lessonOrder.includes(key)),
  ];
}

export function PathForm({ piece, fields }: { piece: Piece; fields: FieldsOf<'path'> }): ReactElement {
  const navigate = useNavigate();
  const { form } = useEditing();
  const lessons = useLessons(piece.key, fields);
  const isSaved = piece.published || piece.revision > 0;
  function move(moved: string, to: number): void {
    const others = lessons.map(({ key }) => key).filter((key) => key !== moved);
    form.setFieldValue('lessonOrder', others.toSpliced(to, 0, moved));
  }
  return (
    <>
      <Field path="title" label="Title" />
      <Field path="description" label="Description" rows={2} />
      <Group align="flex-start" wrap="nowrap">
        <NativeSelect
          flex={1}
          label="Suited to"
          data={Object.entries(LEVEL_NAMES).map(([value, label]) => ({ value, label }))}
          {...form.getInputProps('level')}
        />
        <NumberInput
          w={120}
          label="Place in the list"
          hideControls
          allowDecimal={false}
          {...form.getInputProps('order')}
          error={useFindings('order', false).error}
        />
      </Group>
      <Stack className="card" gap="xs">
        <Group justify="space-between">
          <Title order={2}>Lessons</Title>
          <Button
            variant="default"
            size="sm"
            disabled={!isSaved}
            onClick={() => void navigate(pieceAddress({ kind: 'lesson', key: `${piece.key}.${newSlug()}` }))}
          >
            New lesson
          </Button>
        </Group>
        {lessons.length === 0 && (
          <Text c="dimmed">
            {isSaved
              ? 'Members see a path once it has a published lesson.'
              : 'Save the path, then add its lessons.'}
          </Text>
        )}
        <ol className="rows">
          {lessons.map((lesson, index) => (
            <Group key={lesson.key} component="li" gap={0} wrap="nowrap">
              <Text className="label" size="sm" miw={20}>
                {index + 1}
              </Text>
              <PieceRow piece={lesson} />
              <MoveButtons
                name={lesson.title}
                index={index}
                count={lessons.length}
                onMove={(to) => move(lesson.key, to)}
              />
            </Group>
          ))}
        </ol>
      </Stack>
    </>
  );
}

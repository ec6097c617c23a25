import { Box, Button, Checkbox, Group, Radio, Stack, Title } from '@mantine/core';
import { useRef, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import type { FieldsOf } from '../server/contract';
import { Confirm } from '../ui/confirm';
import { IconButton, MoveButtons } from '../ui/icon-button';
import { Field, Findings, ReferenceField, Removable, useEditing } from './fields';

type Section = FieldsOf<'lesson'>['sections'][number];

const SECTION_NAMES: Record<Section['type'], string> = {
  text: 'Text',
  verse: 'Verse',
  question: 'Question',
  quiz: 'Quiz',
};

function Quiz({ path, quiz: { choices, answerIndex } }: { path: string; quiz: Section }): ReactElement {
  const { form } = useEditing();
  const setAnswer = (index: number | null): void => form.setFieldValue(`${path}.answerIndex`, index);
  function remove(index: number): void {
    form.removeListItem(`${path}.choices`, index);
    if (answerIndex !== null && index <= answerIndex)
      setAnswer(index === answerIndex ? null : answerIndex - 1);
  }
  return (
    <>
      <Field path={`${path}.content`} label="Quiz question" rows={1} />
      {choices.map((_, index) => (
        <Removable key={index} name={`choice ${index + 1}`} onRemove={() => remove(index)}>
          <Group gap="sm" wrap="nowrap" align="flex-start">
            <Radio
              mt={38}
              name={path}
              aria-label={`Choice ${index + 1} is right`}
              checked={index === answerIndex}
              onChange={() => setAnswer(index)}
            />
            <Box flex={1}>
              <Field path={`${path}.choices.${index}`} label={`Choice ${index + 1}`} />
            </Box>
          </Group>
        </Removable>
      ))}
      <Findings path={`${path}.choices`} isEmpty={choices.includes('')} />
      <Findings path={`${path}.answerIndex`} isEmpty />
      <Group justify="space-between">
        <span className="caption">Fill the circle beside the right answer.</span>
        <Button variant="subtle" size="sm" onClick={() => form.insertListItem(`${path}.choices`, '')}>
          Add a choice
        </Button>
      </Group>
      <Field path={`${path}.explanation`} label="Why that is the answer (optional)" rows={1} />
    </>
  );
}

export function LessonForm({ fields: { sections } }: { fields: FieldsOf<'lesson'> }): ReactElement {
  const { form } = useEditing();
  const [doomed, setDoomed] = useState<number>();
  const list = useRef<HTMLDivElement>(null);
  const focusIn = (index: number, selector: string): void =>
    list.current?.children[index]?.querySelector<HTMLElement>(selector)?.focus();

  function remove(index: number): void {
    form.removeListItem('sections', index);
    setDoomed(undefined);
  }
  function add(type: Section['type']): void {
    const section: Section = {
      type,
      content: '',
      choices: type === 'quiz' ? ['', '', ''] : [],
      answerIndex: null,
      explanation: '',
    };
    flushSync(() => form.insertListItem('sections', section));
    focusIn(sections.length, 'input, textarea');
  }
  function move(from: number, to: number): void {
    flushSync(() => form.reorderListItem('sections', { from, to }));
    focusIn(to, `[aria-label$="${to < from ? 'up' : 'down'}"]`);
  }

  return (
    <>
      <Field path="title" label="Title" />
      <Checkbox
        label="Introductory lesson"
        description="Open to everyone. Other lessons need premium."
        {...form.getInputProps('isIntro', { type: 'checkbox' })}
      />
      <Title order={2}>Sections</Title>
      <Stack ref={list} display={sections.length === 0 ? 'none' : undefined}>
        {sections.map((section, index) => {
          const [path, name] = [`sections.${index}`, `section ${index + 1}`];
          return (
            <Stack
              key={index}
              className="card"
              pt={8}
              gap="xs"
              role="group"
              aria-label={`Section ${index + 1}`}
            >
              <Group gap={0} mr={-10}>
                <Box className="label" flex={1}>
                  Step {index + 1} of {sections.length}
                </Box>
                <MoveButtons
                  name={name}
                  index={index}
                  count={sections.length}
                  onMove={(to) => move(index, to)}
                />
                <IconButton
                  icon="remove"
                  label={`Remove ${name}`}
                  onClick={() => (section.content.trim() ? setDoomed(index) : remove(index))}
                />
              </Group>
              {section.type === 'quiz' && <Quiz path={path} quiz={section} />}
              {section.type === 'verse' && <ReferenceField path={`${path}.content`} label="Verse" />}
              {(section.type === 'text' || section.type === 'question') && (
                <Field
                  path={`${path}.content`}
                  label={SECTION_NAMES[section.type]}
                  rows={section.type === 'text' ? 4 : 2}
                />
              )}
            </Stack>
          );
        })}
      </Stack>
      <Group gap="xs">
        {(Object.keys(SECTION_NAMES) as Section['type'][]).map((type) => (
          <Button key={type} variant="default" size="sm" onClick={() => add(type)}>
            Add {type}
          </Button>
        ))}
      </Group>
      <Findings path="sections" isEmpty={sections.length === 0} />
      {doomed !== undefined && (
        <Confirm
          title={`Remove section ${doomed + 1}?`}
          detail="Its words are kept only in versions that you have saved."
          yes="Remove"
          onYes={() => remove(doomed)}
          onNo={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

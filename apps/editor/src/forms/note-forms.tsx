import { Stack, Textarea, Title } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import type { FieldsOf } from '../server/contract';
import { Field, ReferenceField, ReferenceList, useEditing } from './fields';

export function StudyNoteForm({
  fields,
  explainsPassage,
}: {
  fields: FieldsOf<'studyNote'>;
  explainsPassage: boolean;
}): ReactElement {
  const { form } = useEditing();
  return (
    <>
      <Field path="title" label="Title" />
      {explainsPassage && <ReferenceField path="passage" label="Passage that it explains" />}
      <Field path="text" label="Note" rows={6} />
      <Textarea
        label="Other ways that people ask (optional)"
        description="One on each line. They help the companion to find this note."
        autosize
        minRows={2}
        value={fields.aliases.join('\n')}
        onChange={({ target }) => form.setFieldValue('aliases', target.value.split('\n'))}
      />
      <ReferenceList references={fields.references} />
    </>
  );
}

/** The Psalms have 150 chapters, so a chapter's fields are made only when it is open or at fault. */
function Chapter({
  notes,
  index,
}: {
  notes: FieldsOf<'bookNotes'>['chapters'][number];
  index: number;
}): ReactElement {
  const [opened, setOpened] = useState(false);
  const atFault = useEditing().findings.some(
    ({ path, blocking }) => blocking && path[0] === 'chapters' && path[1] === index,
  );
  return (
    <details open={opened || atFault} onToggle={({ currentTarget }) => setOpened(currentTarget.open)}>
      <summary style={{ paddingBlock: 10, cursor: 'pointer' }}>
        {notes.chapter}. {notes.sections[0]?.title}
      </summary>
      {opened && (
        <Stack pb="lg">
          <Field path={`chapters.${index}.summary`} label={`Summary of chapter ${notes.chapter}`} rows={2} />
          {notes.sections.map(({ verse }, place) => (
            <Field
              key={place}
              path={`chapters.${index}.sections.${place}.title`}
              label={`Heading at ${notes.chapter}:${verse}`}
            />
          ))}
        </Stack>
      )}
    </details>
  );
}

export function BookNotesForm({ fields }: { fields: FieldsOf<'bookNotes'> }): ReactElement {
  return (
    <>
      <Field path="introduction" label="Introduction" rows={6} />
      <ReferenceList references={fields.references} />
      <div>
        <Title order={2}>Chapters</Title>
        {fields.chapters.map((notes, index) => (
          <Chapter key={index} notes={notes} index={index} />
        ))}
      </div>
    </>
  );
}

import type { ReactElement } from 'react';
import { Field, ReferenceField } from './fields';

export function DevotionalForm(): ReactElement {
  return (
    <>
      <Field path="title" label="Title" />
      <ReferenceField path="passage" label="Passage" />
      <Field path="body" label="Reflection" rows={8} placeholder="Leave an empty line between paragraphs." />
      <Field path="question" label="Question to think about" rows={2} />
      <Field path="context" label="Context for a newcomer (optional)" rows={2} />
      <Field path="prayer" label="Prayer (optional)" rows={2} />
      <ReferenceField path="further" label="Further reading (optional)" />
      <Field path="theme" label="Theme or season (optional)" placeholder="Such as Advent" />
    </>
  );
}

import { Group, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useLessons } from '../forms/path-form';
import type { FieldsOf, Writing } from '../server/contract';
import { usePassage } from '../server/queries';
import { PassageText } from '../ui/passage-text';

function Prose({ text, label, className }: { text: string; label?: string; className?: string }): ReactNode {
  if (!text.trim()) return null;
  return (
    <div className={className}>
      {label && <div className="label">{label}</div>}
      <p className="prose">{text.trim()}</p>
    </div>
  );
}

function Heading({ title, label }: { title: string; label?: string }): ReactElement {
  return (
    <div>
      <div className="label">{label}</div>
      <div className="phone-title">{title || 'Untitled'}</div>
    </div>
  );
}

function PassageCard({ reference }: { reference: string }): ReactNode {
  const passage = usePassage(reference);
  if (!passage) return null;
  return (
    <Stack className="card" gap={6}>
      <PassageText passage={passage} />
      <span className="caption">{passage.reference} · KJV</span>
    </Stack>
  );
}

function Lesson({ fields: { title, isIntro, sections } }: { fields: FieldsOf<'lesson'> }): ReactElement {
  return (
    <>
      <Heading title={title} label={isIntro ? 'Introductory lesson' : 'Premium lesson'} />
      {sections.map(({ type, content, choices, answerIndex, explanation }, step) => (
        <Stack key={step} gap={8}>
          <span className="caption">
            Step {step + 1} of {sections.length}
          </span>
          {type === 'verse' ? (
            <PassageCard reference={content} />
          ) : (
            <Prose text={content} className={type === 'question' ? 'wash' : undefined} />
          )}
          {choices.map((choice, index) => (
            <div key={index} className="phone-choice" data-right={index === answerIndex || undefined}>
              {choice}
              {index === answerIndex && <div className="label">Right answer</div>}
            </div>
          ))}
          {explanation && <Text c="dimmed">{explanation}</Text>}
        </Stack>
      ))}
    </>
  );
}

function Path({ pathKey, fields }: { pathKey: string; fields: FieldsOf<'path'> }): ReactElement {
  const lessons = useLessons(pathKey, fields).filter(({ published }) => published);
  return (
    <>
      <Heading title={fields.title} />
      <Text>{fields.description}</Text>
      {lessons.map(({ key, title, isIntro }, index) => (
        <Group key={key} gap={0}>
          <Text w="100%">{title}</Text>
          <span className="caption">
            Lesson {index + 1}
            {isIntro ? '' : ' · Locked'}
          </span>
        </Group>
      ))}
    </>
  );
}

/** A piece much as the app sets it. */
export function Preview({
  pieceKey,
  writing: { kind, fields },
}: {
  pieceKey: string;
  writing: Writing;
}): ReactElement {
  switch (kind) {
    case 'devotional':
      return (
        <Stack>
          <Heading title={fields.title} label={fields.theme} />
          <Prose text={fields.context} label="Before you read" className="wash" />
          <PassageCard reference={fields.passage} />
          <Prose text={fields.body} />
          <Prose text={fields.prayer} label="A prayer" />
          <Prose text={fields.question} label="To think about" className="wash" />
          {fields.further && <Text c="var(--moss)">Read further: {fields.further}</Text>}
        </Stack>
      );
    case 'lesson':
      return (
        <Stack gap="lg">
          <Lesson fields={fields} />
        </Stack>
      );
    case 'path':
      return (
        <Stack>
          <Path pathKey={pieceKey} fields={fields} />
        </Stack>
      );
    case 'studyNote':
    case 'bookNotes':
      return (
        <Stack>
          <Heading title={kind === 'studyNote' ? fields.title : pieceKey} />
          <Prose text={kind === 'studyNote' ? fields.text : fields.introduction} />
          {fields.references.map((reference, index) => (
            <PassageCard key={index} reference={reference} />
          ))}
        </Stack>
      );
  }
}

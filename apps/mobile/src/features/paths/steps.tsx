import { reflectionId, saveReflection, type LessonOutline } from '@devotional/client';
import type { LessonSection } from '@devotional/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAction } from '../../shared/data/action';
import { NoteField, useNote } from '../../shared/note-field';
import { PassageCard } from '../../shared/passage/passage-card';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceList } from '../../ui/choices';
import { Paragraphs } from '../../ui/paragraphs';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

interface StepProps {
  lesson: LessonOutline;
  section: LessonSection;
  /** The passage that the lesson last showed. */
  lastVerse?: string;
  onward: { label: string; go(): void };
}

function Layout({ children, action }: { children: ReactNode; action: ReactNode }): ReactElement {
  return (
    <>
      <Stack gap="lg" style={{ flexGrow: 1 }}>
        {children}
      </Stack>
      {action}
    </>
  );
}

export function TextStep({ section, onward }: StepProps): ReactElement {
  return (
    <Layout action={<Button label={onward.label} onPress={onward.go} />}>
      <Paragraphs text={section.content} />
    </Layout>
  );
}

export function VerseStep({ section, onward }: StepProps): ReactElement {
  return (
    <Layout action={<Button label={onward.label} onPress={onward.go} />}>
      <PassageCard reference={section.content} preset="scripture" />
    </Layout>
  );
}

export function QuizStep({ section, lastVerse, onward }: StepProps): ReactElement {
  const [chosen, choose] = useState<number>();
  const right = chosen === section.answerIndex;
  return (
    <Layout action={<Button label={onward.label} disabled={chosen === undefined} onPress={onward.go} />}>
      <Text preset="label">Check your understanding</Text>
      <Text preset="prose">{section.content}</Text>
      <ChoiceList
        label="Your answer"
        hideLabel
        choices={(section.choices ?? []).map((label, value) => ({ value, label }))}
        value={chosen}
        onChange={choose}
      />
      {chosen !== undefined && (
        <Card surface="wash">
          <Text preset="strong" role="alert" aria-live="polite">
            {right
              ? "Yes, that's it."
              : lastVerse
                ? "Not quite. Let's look at the verse again."
                : 'Not quite.'}
          </Text>
          {!right && <Text>{`The answer: ${section.choices?.[section.answerIndex ?? 0] ?? ''}`}</Text>}
          {section.explanation && <Text>{section.explanation}</Text>}
        </Card>
      )}
      {chosen !== undefined && !right && lastVerse && <PassageCard reference={lastVerse} />}
    </Layout>
  );
}

export function QuestionStep({ lesson, section, onward }: StepProps): ReactElement {
  const note = useNote('reflection', reflectionId(lesson.id, section.content));
  const save = useAction(async ({ store }) => {
    await note.saveWith((text) => saveReflection(store, lesson, section.content, text));
    onward.go();
  });
  return (
    <Layout action={<Button label={onward.label} disabled={note.error !== undefined} onPress={save.run} />}>
      <Text preset="label">To think about</Text>
      <Text preset="prose">{section.content}</Text>
      <NoteField label="Your answer" hint="Optional. It's kept in your journal." note={note} />
    </Layout>
  );
}

import { finishLesson, saveLessonPlace, type LessonOutline, type Standing } from '@devotional/client';
import type { LessonSection } from '@devotional/domain';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useClient, useOpenedAt } from '../../shared/data/client';
import { ReadingSizeButton } from '../../shared/reading-size';
import { useGoBack, useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { showError } from '../../ui/toast';
import { QuestionStep, QuizStep, TextStep, VerseStep } from './steps';
import { lessonRoute } from './use-paths';

interface LessonPlayerProps {
  lesson: LessonOutline;
  sections: LessonSection[];
  firstStep: number;
  next?: LessonOutline;
  standing: Standing;
}

const STEPS = { text: TextStep, verse: VerseStep, quiz: QuizStep, question: QuestionStep };

export function LessonPlayer({ lesson, next, standing, ...opened }: LessonPlayerProps): ReactElement {
  const { store } = useClient();
  const router = useRouter();
  const goBack = useGoBack();
  const acknowledge = useAcknowledge();
  const openedAt = useOpenedAt();
  // An editor's change waits for the next opening.
  const [sections] = useState(opened.sections);
  // The saved place may still be on its way when a lesson is reopened, so follow it until the reader moves.
  const [movedTo, setStep] = useState<number>();
  const step = movedTo ?? Math.min(opened.firstStep, sections.length - 1);
  const section = sections[step];
  const last = step === sections.length - 1;

  const moveTo = (wanted: number): void => {
    setStep(wanted);
    saveLessonPlace(store, lesson.id, wanted).catch(showError);
  };
  const finish = useAction(async () => {
    // Finishing clears the saved place.
    setStep(step);
    acknowledge('Lesson complete', await finishLesson(store, lesson.id, openedAt));
    setStep(sections.length);
  });

  if (!section) {
    const route = next && lessonRoute(next, standing);
    return (
      <Screen title={lesson.title}>
        <EmptyState
          icon={Sprout}
          title="Lesson finished"
          detail={next ? `Next: ${next.title}` : "That's the last in this path."}
        >
          <Button label="Done" onPress={goBack} />
          {next && route && (
            <Button
              kind="plain"
              label={route === 'Lesson' ? 'Next lesson' : 'Next lesson, with Premium'}
              onPress={() => router.replace(route, { lessonId: next.id })}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const Step = STEPS[section.type];
  return (
    <Screen title={lesson.title} actions={<ReadingSizeButton />} page={step}>
      <Stack gap="sm">
        <ProgressBar label="Lesson" fraction={(step + 1) / sections.length} />
        <Text preset="caption" aria-live="polite">{`Step ${step + 1} of ${sections.length}`}</Text>
      </Stack>
      <Step
        key={step}
        lesson={lesson}
        section={section}
        lastVerse={
          sections
            .slice(0, step)
            .filter(({ type }) => type === 'verse')
            .at(-1)?.content
        }
        onward={
          last ? { label: 'Finish lesson', go: finish.run } : { label: 'Next', go: () => moveTo(step + 1) }
        }
      />
      {step > 0 && <Button kind="plain" label="Previous" onPress={() => moveTo(step - 1)} />}
    </Screen>
  );
}

import { daysWaiting } from '@devotional/client';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { ContinueRow } from '../../shared/continue-row';
import { useMember } from '../../shared/data/member';
import { useProgress, useToday } from '../../shared/data/today';
import { useRouter } from '../../shared/routes';
import { describeDay, usePlanRuns } from './use-plan-runs';

export function NextReadingRow({ children }: { children: ReactNode }): ReactNode {
  const router = useRouter();
  const today = useToday();
  const runs = usePlanRuns();
  const mature = useMember().profile?.level === 'mature';
  const takesLessons = Boolean(useProgress()?.lessonsDone.length);
  if (!runs) return null;

  const due = runs.find((run) => daysWaiting(run, today) >= 0);
  if (due?.nextDay !== undefined) {
    const day = String(due.nextDay + 1);
    return (
      <ContinueRow
        icon={CalendarCheck}
        title={describeDay(due, due.nextDay)}
        from={`${due.plan.title} · Day ${day}`}
        onPress={() => router.navigate('PlanDay', { runId: due.run.id, day })}
      />
    );
  }
  if (runs.length > 0 || !mature || takesLessons) return children;
  return (
    <ContinueRow
      icon={CalendarCheck}
      title="Choose a reading plan"
      from="Suggested: the Bible in a year"
      onPress={() => router.navigate('Plans')}
    />
  );
}

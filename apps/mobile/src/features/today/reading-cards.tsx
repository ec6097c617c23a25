import { devotionalCompletionId, scriptureCompletionId } from '@devotional/client';
import type { LocalDate } from '@devotional/domain';
import { displayReference } from '@devotional/scripture';
import type { ReactElement } from 'react';
import { useRecord } from '../../shared/data/records';
import type { Reading } from '../../shared/data/today';
import { PassageExcerpt } from '../../shared/passage/passage-excerpt';
import { useRouter } from '../../shared/routes';
import { Card } from '../../ui/card';
import { DoneMark } from '../../ui/done-mark';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';

function CardHead({
  label,
  action,
  completionId,
}: {
  label: string;
  action: string;
  completionId: string;
}): ReactElement {
  const completion = useRecord('completion', completionId);
  return (
    <Inline spread wrap>
      <Text preset="label">{label}</Text>
      {completion && <DoneMark />}
      {completion === null && <Text preset="label" colour="moss">{`${action} ›`}</Text>}
    </Inline>
  );
}

export function ReadingCards({ date, reading }: { date: LocalDate; reading: Reading }): ReactElement {
  const router = useRouter();
  const { passageRef, devotional } = reading;
  return (
    <>
      {passageRef && (
        <Card testID="scripture-card" onPress={() => router.navigate('ScriptureReader', { date })}>
          <CardHead label="Today's Scripture" action="Read" completionId={scriptureCompletionId(date)} />
          <PassageExcerpt reference={passageRef} lines={3} />
          <Text preset="caption">{displayReference(passageRef)}</Text>
        </Card>
      )}
      {devotional ? (
        <Card testID="devotional-card" onPress={() => router.navigate('DevotionalReader', { date })}>
          <CardHead label="Devotional" action="Begin" completionId={devotionalCompletionId(devotional.id)} />
          <Text preset="heading" role={undefined} aria-level={undefined}>
            {devotional.title}
          </Text>
        </Card>
      ) : (
        <Card>
          <Text preset="label">Devotional</Text>
          <Text colour="muted">{"Today's reading will appear when you're online."}</Text>
        </Card>
      )}
    </>
  );
}

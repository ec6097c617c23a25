import { setAnswered } from '@devotional/client';
import { PRAYER_LIMITS, prayerSchema, type Prayer } from '@devotional/domain';
import { useState, type ReactElement } from 'react';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useDraft } from '../../shared/data/draft';
import { useDateOf } from '../../shared/data/today';
import { fieldErrors } from '../../shared/field-errors';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

function AnswerSheet({ prayer, onClose }: { prayer: Prayer; onClose(): void }): ReactElement {
  const acknowledge = useAcknowledge();
  const draft = useDraft<string>(`answer:${prayer.id}`);
  const answer = draft.value ?? prayer.answer ?? '';
  const error = fieldErrors(prayerSchema, { ...prayer, answer })?.answer;
  const save = useAction(async ({ store }) => {
    await setAnswered(store, prayer.id, true, answer);
    await draft.clear();
    acknowledge('Marked answered');
    onClose();
  });
  return (
    <Sheet title="An answered prayer" onClose={onClose}>
      <TextField
        label="How was it answered?"
        hint="Optional. It can be good to read later."
        multiline
        value={answer}
        onChangeText={draft.change}
        limit={PRAYER_LIMITS.answer}
        error={error}
      />
      <Button label="Save as answered" disabled={error !== undefined} onPress={save.run} />
    </Sheet>
  );
}

/** Marks a prayer answered, shows how it was, and takes that back. */
export function PrayerAnswer({ prayer }: { prayer: Prayer }): ReactElement {
  const dateOf = useDateOf();
  const [writing, setWriting] = useState(false);
  const reopen = useAction(({ store }) => setAnswered(store, prayer.id, false));
  return (
    <>
      {prayer.status === 'open' ? (
        <Button kind="outlined" label="Mark answered" onPress={() => setWriting(true)} />
      ) : (
        <Card surface="wash">
          <Text preset="label">{`Answered ${dateOf(prayer.answeredAt ?? prayer.updatedAt)}`}</Text>
          {prayer.answer ? <Text selectable>{prayer.answer}</Text> : null}
          <Inline wrap spread>
            <Button
              kind="plain"
              label={prayer.answer ? 'Edit the answer' : 'Say how'}
              onPress={() => setWriting(true)}
              style={{ paddingLeft: 0 }}
            />
            <Button kind="plain" label="Still open" onPress={reopen.run} style={{ paddingRight: 0 }} />
          </Inline>
        </Card>
      )}
      {writing && <AnswerSheet prayer={prayer} onClose={() => setWriting(false)} />}
    </>
  );
}

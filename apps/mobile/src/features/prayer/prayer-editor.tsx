import { deletePrayer, savePrayer, type PrayerWords } from '@devotional/client';
import { PRAYER_CATEGORIES, PRAYER_LIMITS, prayerSchema } from '@devotional/domain';
import { useState, type ReactElement } from 'react';
import { useAcknowledge } from '../../shared/acknowledge';
import { useAction } from '../../shared/data/action';
import { useClient } from '../../shared/data/client';
import { useDraft } from '../../shared/data/draft';
import { useRecord } from '../../shared/data/records';
import { EarlierVersions } from '../../shared/earlier-versions';
import { fieldErrors } from '../../shared/field-errors';
import { useGoBack, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { ChoicePills } from '../../ui/choices';
import { Confirm } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { CATEGORIES } from './categories';
import { PrayerAnswer } from './prayer-answer';

const BLANK: PrayerWords = { title: '', body: '', category: 'request' };
const CATEGORY_CHOICES = PRAYER_CATEGORIES.map((value) => ({ value, label: CATEGORIES[value].label }));
const wordsSchema = prayerSchema.pick({ title: true, body: true, category: true });

function wordsOf({ title, body, category }: PrayerWords): PrayerWords {
  return { title, body, category };
}

export function PrayerEditor({ route }: ScreenProps<'PrayerEditor'>): ReactElement {
  const [newId] = useState(useClient().newId);
  const openedId = route.params?.id;
  const id = openedId ?? newId;
  const goBack = useGoBack();
  const acknowledge = useAcknowledge();
  const stored = useRecord('prayer', openedId ?? '');
  const draft = useDraft<PrayerWords>(`prayer:${openedId ?? 'new'}`);
  const [tried, setTried] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const [deleting, setDeleting] = useState(false);

  const words = wordsOf(draft.value ?? stored ?? BLANK);
  const errors = fieldErrors(wordsSchema, { ...words, title: words.title.trim() });
  const edit = (change: Partial<PrayerWords>): void => draft.change({ ...words, ...change });

  const save = useAction(async ({ store }) => {
    setTried(true);
    if (errors) return;
    acknowledge('Prayer saved', await savePrayer(store, id, words));
    await draft.clear();
    goBack();
  });
  const remove = useAction(async ({ store }) => {
    await deletePrayer(store, id);
    await draft.clear();
    goBack();
  });

  const title = openedId ? 'Your prayer' : 'New prayer';
  if (stored === undefined || draft.value === undefined) return <Screen title={title} />;
  return (
    <Screen title={title}>
      <TextField
        label="Title"
        value={words.title}
        onChangeText={(text) => edit({ title: text })}
        limit={PRAYER_LIMITS.title}
        error={tried ? errors?.title : undefined}
      />
      <TextField
        label="Prayer"
        multiline
        value={words.body}
        onChangeText={(body) => edit({ body })}
        limit={PRAYER_LIMITS.body}
        error={errors?.body}
      />
      <Stack gap="sm">
        <ChoicePills
          label="Category"
          choices={CATEGORY_CHOICES}
          value={words.category}
          onChange={(category) => edit({ category })}
        />
        <Text preset="caption">{CATEGORIES[words.category].meaning}</Text>
      </Stack>
      <Stack>
        <Button label="Save" onPress={save.run} />
        {draft.value && (
          <Button
            kind="plain"
            label={stored ? 'Undo my changes' : 'Start again'}
            onPress={() => setDiscarding(true)}
          />
        )}
        {stored && (
          <>
            <PrayerAnswer prayer={stored} />
            <EarlierVersions table="prayer" id={id} onUse={(version) => edit(wordsOf(version))} />
            <Button kind="plain" destructive label="Delete" onPress={() => setDeleting(true)} />
          </>
        )}
      </Stack>
      {discarding && (
        <Confirm
          title="Discard what you've typed?"
          message="It hasn't been saved, and can't be brought back."
          action="Discard"
          onConfirm={() => void draft.clear().then(() => setDiscarding(false))}
          onClose={() => setDiscarding(false)}
        />
      )}
      {deleting && (
        <Confirm
          title="Delete this prayer?"
          message="It will be removed from all your devices. This can't be undone."
          action="Delete prayer"
          onConfirm={remove.run}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

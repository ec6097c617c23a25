import { saveProfile } from '@devotional/client';
import { profileSchema, type Level } from '@devotional/domain';
import type { Translation } from '@devotional/scripture';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { deviceTimeZone } from '../../platform/time-zone';
import { useAction } from '../../shared/data/action';
import { fieldErrors } from '../../shared/field-errors';
import { LevelField, TranslationField } from '../../shared/profile-fields';
import { ReminderField } from '../../shared/reminder-field';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';

const nameSchema = profileSchema.pick({ displayName: true });

export function OnboardingScreen(): ReactElement {
  const nameField = useRef<TextInput>(null);
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();
  const [level, setLevel] = useState<Level>('new');
  const [translation, setTranslation] = useState<Translation>('kjv');
  const [reminderTime, setReminderTime] = useState<string | null>(null);
  const timeZone = deviceTimeZone();

  const finish = useAction(async ({ store }) => {
    const displayName = name.trim();
    const problem = fieldErrors(nameSchema, { displayName })?.displayName;
    setNameError(problem);
    if (problem) return nameField.current?.focus();
    await saveProfile(store, { displayName, level, translation, reminderTime, timeZone });
  });

  return (
    <Screen kind="bare">
      <Stack gap="xl" style={{ paddingTop: space.gutter }}>
        <Stack gap="xs">
          <Text preset="title">Make it yours</Text>
          <Text colour="muted">You can change any of this later.</Text>
        </Stack>
        <TextField
          ref={nameField}
          label="Display name"
          placeholder="What shall we call you?"
          value={name}
          onChangeText={setName}
          error={nameError}
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <LevelField value={level} onChange={setLevel} />
        <TranslationField value={translation} onChange={setTranslation} />
        <ReminderField value={reminderTime} onChange={setReminderTime} />
        <Stack>
          <Button label="Get started" onPress={finish.run} />
          <Text
            preset="caption"
            centred
          >{`Your days follow the time in ${timeZone.replaceAll('_', ' ')}.`}</Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

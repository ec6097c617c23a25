import { profileSchema } from '@devotional/domain';
import { useState, type ReactElement } from 'react';
import { useMember, useTranslation } from '../../shared/data/member';
import { LevelField, TranslationField } from '../../shared/profile-fields';
import { Screen } from '../../shared/screen';
import { TextField } from '../../ui/text-field';
import { useProfileChange } from './use-profile-change';

const problemWith = (name: string): string | undefined =>
  profileSchema.shape.displayName.safeParse(name.trim()).error?.issues[0]?.message;

export function EditProfile(): ReactElement {
  const { profile } = useMember();
  const change = useProfileChange();
  const [name, setName] = useState(profile?.displayName ?? '');
  const rename = (typed: string): void => {
    setName(typed);
    if (!problemWith(typed)) change({ displayName: typed.trim() });
  };
  return (
    <Screen title="Profile and translation">
      <TextField
        label="Display name"
        hint="Changes here are saved as you make them."
        value={name}
        onChangeText={rename}
        error={problemWith(name)}
        autoCapitalize="words"
      />
      <LevelField value={profile?.level ?? 'new'} onChange={(level) => change({ level })} />
      <TranslationField value={useTranslation()} onChange={(translation) => change({ translation })} />
    </Screen>
  );
}

import type { Level } from '@devotional/domain';
import { translationNames, translations, type Translation } from '@devotional/scripture';
import type { ReactElement } from 'react';
import { ChoiceList, type Choice } from '../ui/choices';
import { Text } from '../ui/text';
import { PassageExcerpt } from './passage/passage-excerpt';

interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

const LEVEL_CHOICES: Choice<Level>[] = [
  { value: 'new', label: 'New', detail: "I'm just starting, so set the scene for me." },
  { value: 'growing', label: 'Growing', detail: 'I know some of it, and want to read more often.' },
  { value: 'mature', label: 'Mature', detail: "I've read it for years, and want to go deeper." },
];

const SAMPLE_VERSE = 'Matthew 11:28';
const TRANSLATION_NOTES: Record<Translation, string> = { kjv: 'Classic English', web: 'Modern English' };

export function LevelField(props: FieldProps<Level>): ReactElement {
  return <ChoiceList label="How well do you know the Bible?" choices={LEVEL_CHOICES} {...props} />;
}

export function TranslationField(props: FieldProps<Translation>): ReactElement {
  const choices = translations.map((translation) => ({
    value: translation,
    label: translationNames[translation],
    detail: (
      <>
        <PassageExcerpt reference={SAMPLE_VERSE} translation={translation} preset="prose" />
        <Text preset="caption">{`${SAMPLE_VERSE} · ${TRANSLATION_NOTES[translation]}`}</Text>
      </>
    ),
  }));
  return <ChoiceList label="Which would you like to read?" choices={choices} {...props} />;
}

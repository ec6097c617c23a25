import type { Level } from '@devotional/domain';
import type { ReactElement } from 'react';
import { useMember } from '../../shared/data/member';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { ABOUT_THE_COMPANION } from './reassurances';

const STARTERS: Record<Level, string[]> = {
  new: ['How do I start reading the Bible?', 'Who is Jesus?', 'How do I pray?'],
  growing: [
    'What does the Bible say about worry?',
    'What is the parable of the prodigal son about?',
    'What is grace?',
  ],
  mature: ['Who was Melchizedek?', 'What does Romans 8:28 mean in context?', 'What is the new covenant?'],
};

export function Starters({ onChoose }: { onChoose(question: string): void }): ReactElement {
  const level = useMember().profile?.level ?? 'new';
  return (
    <Stack>
      <Text preset="heading">What would you like to ask?</Text>
      {STARTERS[level].map((question) => (
        <Card key={question} onPress={() => onChoose(question)}>
          <Text>{question}</Text>
        </Card>
      ))}
      <Text preset="caption">{ABOUT_THE_COMPANION}</Text>
    </Stack>
  );
}

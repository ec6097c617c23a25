import type { ReactElement } from 'react';
import { Screen } from '../../shared/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** Each section is a heading, then its paragraphs. */
export function Document({ title, sections }: { title: string; sections: string[][] }): ReactElement {
  return (
    <Screen title={title}>
      {sections.map(([heading, ...paragraphs]) => (
        <Stack key={heading} gap="sm">
          <Text preset="heading">{heading}</Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Stack>
      ))}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Stack } from './stack';
import { Text } from './text';
import { useTheme } from './theme';

export function paragraphsOf(text: string): string[] {
  return text.split(/\s*\n\s*/).filter(Boolean);
}

/** Prose, a paragraph to each line of the text. `marked` is the one being read aloud. */
export function Paragraphs({ text, marked }: { text: string; marked?: number }): ReactElement {
  const { wash } = useTheme();
  return (
    <Stack gap="lg">
      {paragraphsOf(text).map((paragraph, index) => (
        <Text key={index} preset="prose" selectable style={index === marked && { backgroundColor: wash }}>
          {paragraph}
        </Text>
      ))}
    </Stack>
  );
}

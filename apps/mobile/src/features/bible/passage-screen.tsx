import { chapterOf } from '@devotional/client';
import { parseReference, type Reference } from '@devotional/scripture';
import type { ReactElement } from 'react';
import { useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/notice';
import { ChapterReader } from './chapter-reader';

function read(text: string): Reference | Error {
  try {
    return parseReference(text);
  } catch (error) {
    return error as Error;
  }
}

export function PassageScreen({ route: { params } }: ScreenProps<'Passage'>): ReactElement {
  const router = useRouter();
  const reference = read(params.reference);
  if (!(reference instanceof Error))
    return (
      <ChapterReader key={chapterOf(reference)} reference={reference} at={Number(params.at) || undefined} />
    );
  return (
    <Screen title="Bible">
      <EmptyState title="There's no such passage" detail={reference.message}>
        <Button label="Open the Bible" onPress={() => router.popTo('Tabs', { screen: 'Bible' })} />
      </EmptyState>
    </Screen>
  );
}

import { loadTopics, type StudyNote } from '@devotional/content';
import { displayReference, formatReference, translationNames, type Translation } from '@devotional/scripture';
import type { SearchOutcome, SearchResult, SearchScope } from '@devotional/scripture/search';
import { memo, useState, type ReactElement } from 'react';
import { ActivityIndicator, Text as Span } from 'react-native';
import { useTranslation } from '../../shared/data/member';
import { useStored } from '../../shared/data/queries';
import { loadSearch } from '../../shared/passage/load-search';
import { ReferenceLink } from '../../shared/passage/reference-link';
import { useRouter } from '../../shared/routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoicePills } from '../../ui/choices';
import { EmptyState, Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { BookList } from './book-picker';

const PAGE = 10;

let topicsByName: Map<string, StudyNote> | undefined;

async function search(
  query: string,
  translation: Translation,
  scope: SearchScope | undefined,
  limit: number,
): Promise<SearchOutcome & { topic?: StudyNote }> {
  const [{ searchBible, foldText }, topics] = await Promise.all([loadSearch(), loadTopics()]);
  const keyOf = (name: string): string => foldText(name).join(' ');
  // Titles go in last, so that one outranks another topic's alias.
  topicsByName ??= new Map([
    ...topics.flatMap((topic) => topic.aliases.map((alias) => [keyOf(alias), topic] as const)),
    ...topics.map((topic) => [keyOf(topic.title), topic] as const),
  ]);
  const outcome = await searchBible(query, { translation, scope, limit });
  const isReference = outcome.results[0]?.kind === 'reference';
  return {
    ...outcome,
    topic: isReference || keyOf(query) === '' ? undefined : topicsByName.get(keyOf(query)),
  };
}

function Result({ result: { reference, excerpts } }: { result: SearchResult }): ReactElement {
  const router = useRouter();
  const own = useTranslation();
  const marked = { backgroundColor: useTheme().goldMark };
  return (
    <Card
      testID="search-result"
      onPress={() => router.push('Passage', { reference: formatReference(reference) })}
    >
      <Text preset="label">{displayReference(reference)}</Text>
      {excerpts.map(({ translation, spans }) => (
        <Text key={translation} preset="narrow" colour={translation === own ? 'ink' : 'muted'}>
          {spans.map(({ text, matched }, index) =>
            matched ? (
              <Span key={index} style={marked}>
                {text}
              </Span>
            ) : (
              text
            ),
          )}
          {translation !== own && ` (${translationNames[translation]})`}
        </Text>
      ))}
    </Card>
  );
}

function Topic({ topic }: { topic: StudyNote }): ReactElement {
  return (
    <Card surface="wash" testID="search-topic" style={{ paddingBottom: space.xs }}>
      <Text preset="label">{`Topic: ${topic.title}`}</Text>
      <Text>{topic.text}</Text>
      <Inline wrap style={{ columnGap: space.lg, rowGap: 0 }}>
        {topic.references.slice(0, 4).map((reference) => (
          <ReferenceLink key={reference} reference={reference} />
        ))}
      </Inline>
    </Card>
  );
}

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactElement {
  const translation = useTranslation();
  const [scope, setScope] = useState<SearchScope>();
  const [choosingBook, setChoosingBook] = useState(false);
  const [more, setMore] = useState({ query, pages: 1 });
  const pages = more.query === query ? more.pages : 1;
  const found = useStored({
    key: ['search', query, translation, scope, pages],
    read: () => search(query, translation, scope, pages * PAGE),
    keepPrevious: true,
  });
  const book = scope === 'old' || scope === 'new' ? undefined : scope;
  const scopes = [
    { value: 'all', label: 'All' },
    { value: 'old', label: 'Old' },
    { value: 'new', label: 'New' },
    { value: 'book', label: book ?? 'A book' },
  ] as const;
  return (
    <>
      <ChoicePills<SearchScope | 'all' | 'book'>
        label="Testament or book"
        hideLabel
        choices={scopes}
        value={book ? 'book' : (scope ?? 'all')}
        onChange={(value) =>
          value === 'book' ? setChoosingBook(true) : setScope(value === 'all' ? undefined : value)
        }
      />
      {!found && <ActivityIndicator aria-label="Searching" />}
      {found?.problem && <Notice message={found.problem} />}
      {found?.topic && <Topic topic={found.topic} />}
      {found?.results.map((result, index) => (
        <Result key={index} result={result} />
      ))}
      {found?.results.length === 0 && !found.problem && !found.topic && (
        <EmptyState
          title="No verse has those words"
          detail="Try fewer words, or a reference such as John 3:16."
        />
      )}
      {found && found.results.length >= pages * PAGE && (
        <Button kind="outlined" label="More results" onPress={() => setMore({ query, pages: pages + 2 })} />
      )}
      {choosingBook && (
        <Sheet title="Search one book" onClose={() => setChoosingBook(false)}>
          <BookList
            onChoose={(name) => {
              setScope(name);
              setChoosingBook(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
});

import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { StackHeader } from '../../components/Header/StackHeader';
import { Column } from '../../components/Layout/Layout';
import { List } from '../../components/List/List';
import { usePagedItems } from '../../components/List/usePagedItems';
import { Screen } from '../../components/Screen/Screen';
import { ScreenshotRow } from '../../components/ScreenshotRow/ScreenshotRow';
import { SearchField } from '../../components/SearchField/SearchField';
import { Text } from '../../components/Text/Text';
import { splitTerms } from '../../domain/search';
import { formatCount } from '../../format/formatCount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSearchResults } from '../../store/library/librarySelectors';

const DEBOUNCE_MS = 200;

const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}) {
  const terms = useMemo(() => splitTerms(query), [query]);
  const results = useAppSelector(state => selectSearchResults(state, terms));
  const pagedResults = usePagedItems(results, query);
  return (
    <List
      {...pagedResults}
      viewKey={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ScreenshotRow screenshot={item} terms={terms} />
      )}
      header={
        results.length > 0 && (
          <Column aria-live="polite">
            <Text color="secondaryText">
              {formatCount(results.length, 'screenshot')}
            </Text>
          </Column>
        )
      }
      ListEmptyComponent={
        terms.length === 0 ? (
          <EmptyState
            icon={Search}
            title="Find it by what it said"
            message="Try a name, a place, a price or a booking code."
          />
        ) : (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="Nothing matches"
            message="Check the spelling, or try fewer words."
          />
        )
      }
    />
  );
});

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  return (
    <Screen
      header={
        <StackHeader>
          <SearchField query={query} onChange={setQuery} />
        </StackHeader>
      }
    >
      <SearchResults query={debouncedQuery} />
    </Screen>
  );
}

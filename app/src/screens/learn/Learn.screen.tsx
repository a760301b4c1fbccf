import { useDeferredValue, useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SearchField } from '@/components/learn/SearchField';

import { LibraryOverview } from './components/LibraryOverview';
import { SearchResults } from './components/SearchResults';

const MIN_QUERY_LENGTH = 3;

export function LearnScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <Screen header={<TabHeader title="Learn" caption="Know your liver" />}>
      <SearchField
        accessibleLabel="Search articles and questions"
        placeholder="Search the library"
        className="bg-surface"
        query={query}
        onChange={setQuery}
      />
      {deferredQuery.length < MIN_QUERY_LENGTH ? (
        <LibraryOverview />
      ) : (
        <SearchResults query={deferredQuery} />
      )}
    </Screen>
  );
}

import type { DocumentHit, LibraryDocument } from '@hunting/core/documents';
import { useMemo, useState, type ReactElement } from 'react';
import { sectionsByCategory } from '../../../components/documents/DocumentSummary';
import {
  Chips,
  List,
  Notice,
  SearchBar,
  useSearch,
  type EmptyStateProps,
  type Section,
} from '../../../components/ui';
import { useMatches } from '../../../hooks/data/useMatches';
import { useDocuments } from '../../../hooks/documents/useDocuments';
import { strings } from '../../../i18n';
import { DocumentCard, HitCard } from './cards';
import { OfflineShelf } from './OfflineShelf';
import { useTextSearch } from './useTextSearch';

const { documents: regulations } = strings;

const FILTERS = [
  { value: 'all', label: strings.common.all },
  { value: 'saved', label: regulations.badges.saved },
] as const;

interface Line {
  id: string;
  document: LibraryDocument;
  hit?: DocumentHit;
}

const lineOf = (document: LibraryDocument): Line => ({
  id: document.id,
  document,
});

export function RegulationsScreen(): ReactElement {
  const library = useDocuments();
  const { documents, copies } = library;
  const { query, bar } = useSearch();
  const [filter, setFilter] = useState<'all' | 'saved'>('all');
  const savedOnly = filter === 'saved';
  const { hits, searching, savedSearched, loadMore } = useTextSearch(
    query,
    savedOnly,
    library,
  );

  const byTitle = useMatches(documents, query, 'title');
  const sections = useMemo((): Section<Line>[] => {
    const shown = byTitle.filter(({ id }) => !savedOnly || copies[id]?.saved);
    if (query === '')
      return sectionsByCategory(shown).map(({ title, items }) => ({
        title,
        items: items.map(lineOf),
      }));
    const byId = new Map(documents.map((document) => [document.id, document]));
    const pages = hits.flatMap((hit) => {
      const document = byId.get(hit.document_id);
      return document
        ? { id: `${document.id}/${hit.page}`, document, hit }
        : [];
    });
    return [
      { title: regulations.search.titles, items: shown.map(lineOf) },
      { title: regulations.search.inText, items: pages },
    ];
  }, [byTitle, documents, copies, query, savedOnly, hits]);

  function emptyState(): EmptyStateProps {
    if (query !== '')
      return {
        illustration: 'search',
        title: regulations.search.none(query),
        message: regulations.search.noneHint,
      };
    if (!savedOnly)
      return {
        illustration: 'documents',
        title: regulations.empty,
        message: regulations.emptyHint,
      };
    return {
      illustration: 'documents',
      title: regulations.noneSaved,
      message: regulations.noneSavedHint,
      action: { label: regulations.showAll, onPress: () => setFilter('all') },
    };
  }

  function header(): ReactElement | null {
    if (query === '')
      return documents.length > 0 ? (
        <OfflineShelf documents={documents} copies={copies} />
      ) : null;
    if (savedSearched === null || savedOnly) return null;
    return (
      <Notice
        icon="cloud-off-outline"
        message={regulations.search.savedOnly(savedSearched)}
      />
    );
  }

  function renderLine({ document, hit }: Line): ReactElement {
    const copy = copies[document.id];
    if (!hit) return <DocumentCard document={document} />;
    const { version } = (savedSearched !== null && copy?.document) || document;
    return (
      <HitCard
        document={document}
        copy={copy}
        hit={hit}
        query={query}
        version={version}
      />
    );
  }

  return (
    <List
      source={{ ...library, loading: library.loading || searching, loadMore }}
      toolbar={
        <>
          <SearchBar label={regulations.search.label} {...bar} />
          <Chips
            label={regulations.filter}
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      header={header()}
      sections={sections}
      renderItem={renderLine}
      empty={emptyState()}
    />
  );
}

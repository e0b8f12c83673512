import { inLibraryOrder } from '@hunting/core/documents';
import { searchableList } from '@hunting/core/text';
import { useMemo, type ReactElement } from 'react';
import { documentList } from '../../../api/resources/documents';
import {
  DocumentSummary,
  sectionsByCategory,
} from '../../../components/documents/DocumentSummary';
import { Card, List, SearchBar, useSearch } from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';

export function StaffDocumentsScreen({
  navigation,
}: ScreenProps<'StaffDocuments'>): ReactElement {
  const { staff, empty, search } = strings.documents;
  const list = useCachedList(documentList);
  const { today } = useFederation();
  const { query, bar } = useSearch();
  const find = useMemo(
    () =>
      searchableList(inLibraryOrder(list.items, today), ({ title }) => title),
    [list.items, today],
  );
  const sections = useMemo(
    () => sectionsByCategory(find(query)),
    [find, query],
  );
  return (
    <List
      source={list}
      toolbar={<SearchBar label={staff.search} {...bar} />}
      sections={sections}
      renderItem={(document) => (
        <Card
          onPress={() =>
            navigation.navigate('DocumentEditor', { id: document.id })
          }
        >
          <DocumentSummary document={document} />
        </Card>
      )}
      empty={
        query === ''
          ? {
              illustration: 'documents',
              title: empty,
              message: staff.emptyHint,
            }
          : {
              illustration: 'search',
              title: search.none(query),
              message: search.noneHint,
            }
      }
      action={{
        label: staff.upload,
        icon: 'upload',
        onPress: () => navigation.navigate('DocumentEditor', {}),
      }}
    />
  );
}

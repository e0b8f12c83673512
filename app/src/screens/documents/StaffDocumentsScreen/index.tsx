import { inLibraryOrder } from '@hunting/core/documents';
import { useMemo, type ReactElement } from 'react';
import { documentList } from '../../../api/resources/documents';
import {
  DocumentSummary,
  sectionsByCategory,
} from '../../../components/documents/DocumentSummary';
import {
  Card,
  List,
  SearchBar,
  Stack,
  useSearch,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { useMatches } from '../../../hooks/data/useMatches';
import { strings } from '../../../i18n';
import { ReadingProgress } from './ReadingProgress';
import { useReadings } from './useReadings';

export function StaffDocumentsScreen({
  navigation,
}: ScreenProps<'StaffDocuments'>): ReactElement {
  const { staff, empty, search } = strings.documents;
  const list = useCachedList(documentList);
  const readings = useReadings();
  const { today } = useFederation();
  const { query, bar } = useSearch();
  const ordered = useMemo(
    () => inLibraryOrder(list.items, today),
    [list.items, today],
  );
  const found = useMatches(ordered, query, 'title');
  const sections = useMemo(() => sectionsByCategory(found), [found]);
  return (
    <List
      source={list}
      toolbar={<SearchBar label={staff.search} {...bar} />}
      sections={sections}
      extraData={readings}
      renderItem={(document) => (
        <Card
          onPress={() =>
            navigation.navigate('DocumentEditor', { id: document.id })
          }
        >
          <Stack gap="sm">
            <DocumentSummary document={document} />
            <ReadingProgress reading={readings.get(document.id)} />
          </Stack>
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

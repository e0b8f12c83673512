import { useRef, type ReactElement } from 'react';
import { documentList } from '../../../api/resources/documents';
import { Placeholder, Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { DocumentForm } from './DocumentForm';

export function DocumentEditorScreen({
  route,
}: ScreenProps<'DocumentEditor'>): ReactElement {
  const id = route.params?.id;
  const list = useCachedList(documentList);
  const listed = list.items.find((document) => document.id === id);
  // The form stays while its own Delete takes the document off the list.
  const known = useRef(listed);
  known.current = listed ?? known.current;

  if (id && !known.current)
    return (
      <Screen source={list}>
        <Placeholder source={list} />
      </Screen>
    );
  return (
    <DocumentForm
      document={known.current}
      others={list.items.filter((other) => other.id !== id)}
    />
  );
}

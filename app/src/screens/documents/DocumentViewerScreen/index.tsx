import { useLayoutEffect, type ComponentProps, type ReactElement } from 'react';
import { PlaceholderScreen } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useDocuments } from '../../../hooks/documents/useDocuments';
import { usePreference } from '../../../hooks/data/usePreference';
import type { DocumentCopy } from '../../../reducers/documents';
import { Opening } from './Opening';
import { Reader } from './Reader';
import { useOpenCopy } from './useOpenCopy';
import { READING_STYLE, usePlace } from './useReading';

type Props = Omit<ComponentProps<typeof Reader>, 'open'> & {
  copy?: DocumentCopy;
};

function KnownDocument({ copy, ...reader }: Props): ReactElement {
  const open = useOpenCopy(reader.document, copy);
  const [, , placeRead] = usePlace(reader.document.id);
  const [, , styleRead] = usePreference(READING_STYLE);
  return open && placeRead && styleRead ? (
    <Reader key={open.uri} open={open} {...reader} />
  ) : (
    <Opening document={reader.document} copy={copy} />
  );
}

export function DocumentViewerScreen({
  route,
  navigation,
}: ScreenProps<'DocumentViewer'>): ReactElement {
  const { id, ...start } = route.params;
  const library = useDocuments();
  const find = (wanted?: string | null): Props['replacement'] =>
    library.documents.find((document) => document.id === wanted);
  const document = find(id);
  const title = document?.title;
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  if (!document || !library.copiesRead)
    return <PlaceholderScreen source={library} />;
  return (
    <KnownDocument
      key={JSON.stringify(route.params)}
      document={document}
      replacement={find(document.replaced_by_id)}
      copy={library.copies[id]}
      start={start}
    />
  );
}

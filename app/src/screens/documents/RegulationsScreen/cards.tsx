import type { DocumentHit, LibraryDocument } from '@hunting/core/documents';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DocumentSaving } from '../../../components/documents/DocumentSaving';
import {
  DocumentBadges,
  DocumentHeading,
} from '../../../components/documents/DocumentSummary';
import { RecognisedBadge } from '../../../components/documents/DocumentSummary/RecognisedBadge';
import { MarkedText } from '../../../components/documents/MarkedText';
import { Card, Text, Touchable } from '../../../components/ui';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';
import type { DocumentCopy } from '../../../reducers/documents';
import { styles } from './styles';

interface Props {
  document: LibraryDocument;
}

export const DocumentCard = memo(function DocumentCard({
  document,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card flush testID={`document-${document.id}`}>
      <Touchable
        style={styles.summary}
        onPress={() =>
          navigation.navigate('DocumentViewer', { id: document.id })
        }
      >
        <DocumentHeading document={document} />
      </Touchable>
      <View style={styles.saving}>
        <DocumentSaving document={document} />
      </View>
    </Card>
  );
});

interface HitProps extends Props {
  copy?: DocumentCopy;
  hit: DocumentHit;
  query: string;
  /** The version of the document in which the hit was found. */
  version: number;
}

export const HitCard = memo(function HitCard({
  document,
  copy,
  hit,
  query,
  version,
}: HitProps): ReactElement {
  const navigation = useAppNavigation();
  // An older saved copy has its own page numbers, so it opens at its own first hit.
  const samePages = !copy?.saved || copy.document.version === version;
  const page = samePages ? hit.page : undefined;
  return (
    <Card
      onPress={() =>
        navigation.navigate('DocumentViewer', {
          id: document.id,
          page,
          find: query,
        })
      }
    >
      <Text variant="label" tone="brand">
        {document.title} · {strings.documents.page(hit.page)}
      </Text>
      <DocumentBadges standingOnly document={document} copy={copy} />
      {hit.recognised && <RecognisedBadge />}
      <MarkedText text={hit.snippet} marks={hit.marks} />
    </Card>
  );
});

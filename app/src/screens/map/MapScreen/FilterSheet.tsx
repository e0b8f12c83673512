import type { ReactElement } from 'react';
import { MarkerFilterChips } from '../../../components/markers/MarkerFilterChips';
import { Button, Sheet, type SheetControl, Text } from '../../../components/ui';
import {
  useFilteredMarkers,
  useMarkers,
} from '../../../hooks/markers/useMarkers';
import { strings } from '../../../i18n';

const words = strings.markers.filter;

function Choices({ onDone }: { onDone: () => void }): ReactElement {
  const { items, loading, fetchedAt } = useMarkers();
  const shown = useFilteredMarkers(items).length;
  if (items.length === 0 && fetchedAt === null)
    return <Text>{strings.common[loading ? 'loading' : 'loadFailed']}</Text>;
  return (
    <>
      {items.length === 0 && <Text>{words.nothing}</Text>}
      <MarkerFilterChips wrap />
      {items.length > 0 && (
        <Button label={words.show(shown)} onPress={onDone} />
      )}
    </>
  );
}

export function FilterSheet({ sheet }: { sheet: SheetControl }): ReactElement {
  return (
    <Sheet {...sheet.props} title={words.title}>
      <Choices onDone={sheet.close} />
    </Sheet>
  );
}

import type { Marker } from '@hunting/core/markers';
import type { ReactElement } from 'react';
import { MarkerExportRows } from '../../../components/markers/MarkerExportRows';
import {
  Divider,
  MenuRow,
  Sheet,
  type SheetControl,
} from '../../../components/ui';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';

interface Props {
  sheet: SheetControl;
  /** What the list shows, and so what is exported. */
  markers: Marker[];
  /** False until a first load has ended. */
  isWhole: boolean;
}

export function FilesSheet({ sheet, markers, isWhole }: Props): ReactElement {
  const { importing, list } = strings.markers;
  const navigation = useAppNavigation();

  return (
    <Sheet {...sheet.props} flush title={list.files}>
      <MenuRow
        icon="tray-arrow-down"
        label={importing.title}
        description={importing.formats}
        onPress={() => {
          sheet.close();
          navigation.navigate('MarkerImport');
        }}
      />
      {markers.length > 0 && <Divider />}
      <MarkerExportRows sheet={sheet} markers={markers} isWhole={isWhole} />
    </Sheet>
  );
}

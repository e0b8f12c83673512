import { soleEditor } from '../../components/form/soleEditor';
import { useOverdueCount } from '../../hooks/markers/useMarkers';
import { strings } from '../../i18n';
import { MarkerEditorScreen } from '../../screens/markers/MarkerEditorScreen';
import { MarkerImportScreen } from '../../screens/markers/MarkerImportScreen';
import { MarkersScreen } from '../../screens/markers/MarkersScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    Markers: undefined;
    /** With an id it edits. With no position it waits for the phone's. */
    MarkerEditor: { id?: string; lat?: number; lon?: number } | undefined;
    MarkerImport: undefined;
  }
}

const { markers: text } = strings;

export const markersRoutes: FeatureRoutes = {
  screens: {
    Markers: { component: MarkersScreen, title: text.title, access: 'member' },
    MarkerEditor: {
      component: soleEditor(MarkerEditorScreen),
      title: text.editor.newTitle,
      access: 'member',
      numberParams: ['lat', 'lon'],
      hideTabBar: true,
    },
    MarkerImport: {
      component: MarkerImportScreen,
      title: text.importing.title,
      access: 'member',
      hideTabBar: true,
    },
  },
  moreMenu: [
    {
      screen: 'Markers',
      label: text.title,
      description: text.menuDescription,
      icon: 'map-marker-multiple-outline',
      order: 50,
      useCount: useOverdueCount,
    },
  ],
};

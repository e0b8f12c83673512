import { SavedDocumentsKeeper } from '../../components/documents/SavedDocumentsKeeper';
import { strings } from '../../i18n';
import { DocumentEditorScreen } from '../../screens/documents/DocumentEditorScreen';
import { DocumentViewerScreen } from '../../screens/documents/DocumentViewerScreen';
import { RegulationsScreen } from '../../screens/documents/RegulationsScreen';
import { StaffDocumentsScreen } from '../../screens/documents/StaffDocumentsScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    Regulations: undefined;
    DocumentViewer: { id: string; page?: number; find?: string };
    StaffDocuments: undefined;
    DocumentEditor: { id?: string } | undefined;
  }
}

const { title, menuDescription, viewer, staff } = strings.documents;

export const regulationsRoutes: FeatureRoutes = {
  screens: {
    Regulations: { component: RegulationsScreen, title, access: 'anyone' },
    DocumentViewer: {
      component: DocumentViewerScreen,
      title: viewer.title,
      access: 'anyone',
      numberParams: ['page'],
      hideTabBar: true,
    },
    StaffDocuments: {
      component: StaffDocumentsScreen,
      title: staff.title,
      access: 'staff',
    },
    DocumentEditor: {
      component: DocumentEditorScreen,
      title: staff.editorTitle,
      access: 'staff',
      hideTabBar: true,
    },
  },
  moreMenu: [
    {
      screen: 'Regulations',
      label: title,
      description: menuDescription,
      icon: 'book-open-page-variant-outline',
      order: 10,
    },
  ],
  staffMenu: [
    {
      screen: 'StaffDocuments',
      label: staff.title,
      description: staff.menuDescription,
      icon: 'file-document-edit-outline',
      order: 60,
    },
  ],
  rootComponents: [SavedDocumentsKeeper],
};

import { strings } from '../../i18n';
import { ContactEditorScreen } from '../../screens/contacts/ContactEditorScreen';
import { DirectoryScreen } from '../../screens/contacts/DirectoryScreen';
import { StaffContactsScreen } from '../../screens/contacts/StaffContactsScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    Directory: undefined;
    StaffContacts: undefined;
    ContactEditor: { id?: string } | undefined;
  }
}

const { staff } = strings.contacts;

export const directoryRoutes: FeatureRoutes = {
  screens: {
    Directory: {
      component: DirectoryScreen,
      title: strings.common.tabs.Directory,
      access: 'anyone',
    },
    StaffContacts: {
      component: StaffContactsScreen,
      title: staff.title,
      access: 'staff',
    },
    ContactEditor: {
      component: ContactEditorScreen,
      title: staff.editor,
      access: 'staff',
      hideTabBar: true,
    },
  },
  staffMenu: [
    {
      screen: 'StaffContacts',
      label: staff.title,
      description: staff.description,
      icon: 'phone-outline',
      order: 100,
    },
  ],
};

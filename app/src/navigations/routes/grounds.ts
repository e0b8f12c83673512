import { GroundKeeper } from '../../components/grounds/GroundKeeper';
import { strings } from '../../i18n';
import { GroundDrawScreen } from '../../screens/grounds/GroundDrawScreen';
import { GroundEditorScreen } from '../../screens/grounds/GroundEditorScreen';
import { GroundImportScreen } from '../../screens/grounds/GroundImportScreen';
import { RegisterImportScreen } from '../../screens/grounds/RegisterImportScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    GroundDraw: undefined;
    GroundImport: undefined;
    GroundEditor: { id: string };
    RegisterImport: undefined;
  }
}

const words = strings.grounds;

export const groundsRoutes: FeatureRoutes = {
  screens: {
    GroundDraw: {
      component: GroundDrawScreen,
      title: words.draw.title,
      access: 'member',
      hideTabBar: true,
    },
    GroundImport: {
      component: GroundImportScreen,
      title: words.import.title,
      access: 'member',
      hideTabBar: true,
    },
    GroundEditor: {
      component: GroundEditorScreen,
      title: words.editor.title,
      access: 'member',
      hideTabBar: true,
    },
    RegisterImport: {
      component: RegisterImportScreen,
      title: words.register.title,
      access: 'staff',
      hideTabBar: true,
    },
  },
  staffMenu: [
    {
      screen: 'RegisterImport',
      label: words.register.title,
      description: words.register.menuDescription,
      icon: 'vector-polygon',
      order: 90,
    },
  ],
  rootComponents: [GroundKeeper],
};

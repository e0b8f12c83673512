import { useUnreadNewsCount } from '../../hooks/news/useNews';
import { strings } from '../../i18n';
import { NewsDetailScreen } from '../../screens/news/NewsDetailScreen';
import { NewsEditorScreen } from '../../screens/news/NewsEditorScreen';
import { NewsScreen } from '../../screens/news/NewsScreen';
import { StaffNewsScreen } from '../../screens/news/StaffNewsScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    News: undefined;
    NewsDetail: { id: string };
    StaffNews: undefined;
    NewsEditor: { id: string } | undefined;
  }
}

const { title, menuDescription, staff } = strings.news;
const icon = 'newspaper-variant-outline';

export const newsRoutes: FeatureRoutes = {
  screens: {
    News: { component: NewsScreen, title, access: 'member' },
    NewsDetail: { component: NewsDetailScreen, title, access: 'member' },
    StaffNews: { component: StaffNewsScreen, title, access: 'staff' },
    NewsEditor: {
      component: NewsEditorScreen,
      title: staff.editorTitle,
      access: 'staff',
      hideTabBar: true,
    },
  },
  moreMenu: [
    {
      screen: 'News',
      label: title,
      description: menuDescription,
      icon,
      order: 30,
      useCount: useUnreadNewsCount,
    },
  ],
  staffMenu: [
    {
      screen: 'StaffNews',
      label: title,
      description: staff.menuDescription,
      icon,
      order: 70,
    },
  ],
};

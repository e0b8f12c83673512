import { strings } from '../../i18n';
import { CompetitionDetailScreen } from '../../screens/CompetitionDetailScreen';
import { CompetitionEditorScreen } from '../../screens/CompetitionEditorScreen';
import { CompetitionsScreen } from '../../screens/CompetitionsScreen';
import { RegistrationListScreen } from '../../screens/RegistrationListScreen';
import { StaffCompetitionsScreen } from '../../screens/StaffCompetitionsScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    Competitions: undefined;
    CompetitionDetail: { id: string };
    StaffCompetitions: undefined;
    RegistrationList: { id: string };
    CompetitionEditor: { id?: string } | undefined;
  }
}

const text = strings.competitions;

export const competitionsRoutes: FeatureRoutes = {
  screens: {
    Competitions: {
      component: CompetitionsScreen,
      title: text.title,
      access: 'member',
    },
    CompetitionDetail: {
      component: CompetitionDetailScreen,
      title: text.competition,
      access: 'member',
    },
    StaffCompetitions: {
      component: StaffCompetitionsScreen,
      title: text.title,
      access: 'staff',
    },
    RegistrationList: {
      component: RegistrationListScreen,
      title: text.staff.registrations,
      access: 'staff',
    },
    CompetitionEditor: {
      component: CompetitionEditorScreen,
      title: text.staff.create,
      access: 'staff',
      hideTabBar: true,
    },
  },
  staffMenu: [
    {
      screen: 'StaffCompetitions',
      label: text.title,
      description: text.staff.description,
      icon: 'trophy-outline',
      order: 40,
    },
  ],
};

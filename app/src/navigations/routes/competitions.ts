import { strings } from '../../i18n';
import { CompetitionDetailScreen } from '../../screens/competitions/CompetitionDetailScreen';
import { CompetitionEditorScreen } from '../../screens/competitions/CompetitionEditorScreen';
import { CompetitionsScreen } from '../../screens/competitions/CompetitionsScreen';
import { RegistrationListScreen } from '../../screens/competitions/RegistrationListScreen';
import { StaffCompetitionsScreen } from '../../screens/competitions/StaffCompetitionsScreen';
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

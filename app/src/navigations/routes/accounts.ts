import { strings } from '../../i18n';
import { MembersScreen } from '../../screens/accounts/MembersScreen';
import { MoreScreen } from '../../screens/menus/MoreScreen';
import { ProfileScreen } from '../../screens/accounts/ProfileScreen';
import { StaffConsoleScreen } from '../../screens/menus/StaffConsoleScreen';
import { VerificationScreen } from '../../screens/accounts/VerificationScreen';
import { VerificationsScreen } from '../../screens/accounts/VerificationsScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    More: undefined;
    Profile: undefined;
    Verification: undefined;
    StaffConsole: undefined;
    Verifications: undefined;
    Members: undefined;
  }
}

const { profile, staff, verification } = strings.accounts;

export const accountsRoutes: FeatureRoutes = {
  screens: {
    More: {
      component: MoreScreen,
      title: strings.common.tabs.More,
      access: 'anyone',
    },
    Profile: {
      component: ProfileScreen,
      title: profile.title,
      access: 'signed_in',
    },
    Verification: {
      component: VerificationScreen,
      title: verification.title,
      access: 'signed_in',
      hideTabBar: true,
    },
    StaffConsole: {
      component: StaffConsoleScreen,
      title: staff.console,
      access: 'staff',
    },
    Verifications: {
      component: VerificationsScreen,
      title: staff.verifications,
      access: 'staff',
    },
    Members: {
      component: MembersScreen,
      title: staff.members,
      access: 'staff',
    },
  },
  staffMenu: [
    {
      screen: 'Verifications',
      label: staff.verifications,
      description: staff.verificationsDescription,
      icon: 'account-check-outline',
      order: 10,
    },
    {
      screen: 'Members',
      label: staff.members,
      description: staff.membersDescription,
      icon: 'account-group-outline',
      order: 30,
    },
  ],
};

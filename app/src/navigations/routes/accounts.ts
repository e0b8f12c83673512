import { strings } from '../../i18n';
import { MoreScreen } from '../../screens/MoreScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { StaffConsoleScreen } from '../../screens/StaffConsoleScreen';
import { VerificationScreen } from '../../screens/VerificationScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    More: undefined;
    Profile: undefined;
    Verification: undefined;
    StaffConsole: undefined;
  }
}

const { profile, staff, verification } = strings.accounts;

export const accountsRoutes: FeatureRoutes = {
  screens: {
    More: { component: MoreScreen, title: strings.common.tabs.More, access: 'anyone' },
    Profile: { component: ProfileScreen, title: profile.title, access: 'signed_in' },
    Verification: { component: VerificationScreen, title: verification.title, access: 'signed_in' },
    StaffConsole: { component: StaffConsoleScreen, title: staff.console, access: 'staff' },
  },
};

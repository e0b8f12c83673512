import type { ReactElement } from 'react';
import { Menu, type MenuItem } from '../../../components/menus/Menu';
import { Screen } from '../../../components/ui';
import { useSubmittedCount } from '../../incidents/IncidentTriageScreen/StatusChips';
import { strings } from '../../../i18n';

const staffMenu: MenuItem[] = [
  {
    screen: 'Verifications',
    label: strings.accounts.staff.verifications,
    description: strings.accounts.staff.verificationsDescription,
    icon: 'account-check-outline',
  },
  {
    screen: 'IncidentTriage',
    label: strings.incidents.triage.title,
    description: strings.incidents.triage.menuDescription,
    icon: 'alert-outline',
    useCount: useSubmittedCount,
  },
  {
    screen: 'Members',
    label: strings.accounts.staff.members,
    description: strings.accounts.staff.membersDescription,
    icon: 'account-group-outline',
  },
  {
    screen: 'StaffCompetitions',
    label: strings.competitions.title,
    description: strings.competitions.staff.description,
    icon: 'trophy-outline',
  },
  {
    screen: 'StaffEvents',
    label: strings.events.staff.title,
    description: strings.events.staff.description,
    icon: 'calendar-edit',
  },
  {
    screen: 'StaffDocuments',
    label: strings.documents.staff.title,
    description: strings.documents.staff.menuDescription,
    icon: 'file-document-edit-outline',
  },
  {
    screen: 'StaffNews',
    label: strings.news.title,
    description: strings.news.staff.menuDescription,
    icon: 'newspaper-variant-outline',
  },
  {
    screen: 'StaffOffers',
    label: strings.offers.title,
    description: strings.offers.staff.offersDescription,
    icon: 'tag-outline',
  },
  {
    screen: 'StaffSponsors',
    label: strings.offers.staff.sponsors,
    description: strings.offers.staff.sponsorsDescription,
    icon: 'storefront-outline',
  },
  {
    screen: 'GroundRegister',
    label: strings.grounds.browse.title,
    description: strings.grounds.browse.menuDescription,
    icon: 'vector-polygon',
  },
  {
    screen: 'StaffZones',
    label: strings.zones.staff.title,
    description: strings.zones.staff.menuDescription,
    icon: 'map-marker-radius-outline',
  },
  {
    screen: 'StaffContacts',
    label: strings.contacts.staff.title,
    description: strings.contacts.staff.description,
    icon: 'phone-outline',
  },
];

export function StaffConsoleScreen(): ReactElement {
  return (
    <Screen>
      <Menu items={staffMenu} />
    </Screen>
  );
}

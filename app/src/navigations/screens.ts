import type { Access } from '@hunting/core/api';
import type { ComponentType } from 'react';
import { openInOnePlace } from '../components/form/openInOnePlace';
import {
  TAB_NAMES,
  type ScreenName,
  type ScreenProps,
  type TabName,
} from '../helpers/ui/navigation';
import { strings } from '../i18n';
import { MembersScreen } from '../screens/accounts/MembersScreen';
import { ProfileScreen } from '../screens/accounts/ProfileScreen';
import { VerificationScreen } from '../screens/accounts/VerificationScreen';
import { VerificationsScreen } from '../screens/accounts/VerificationsScreen';
import { CompetitionDetailScreen } from '../screens/competitions/CompetitionDetailScreen';
import { CompetitionEditorScreen } from '../screens/competitions/CompetitionEditorScreen';
import { CompetitionsScreen } from '../screens/competitions/CompetitionsScreen';
import { RegistrationListScreen } from '../screens/competitions/RegistrationListScreen';
import { StaffCompetitionsScreen } from '../screens/competitions/StaffCompetitionsScreen';
import { ContactEditorScreen } from '../screens/contacts/ContactEditorScreen';
import { DirectoryScreen } from '../screens/contacts/DirectoryScreen';
import { StaffContactsScreen } from '../screens/contacts/StaffContactsScreen';
import { DocumentEditorScreen } from '../screens/documents/DocumentEditorScreen';
import { DocumentViewerScreen } from '../screens/documents/DocumentViewerScreen';
import { RegulationsScreen } from '../screens/documents/RegulationsScreen';
import { StaffDocumentsScreen } from '../screens/documents/StaffDocumentsScreen';
import { CalendarScreen } from '../screens/events/CalendarScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { EventEditorScreen } from '../screens/events/EventEditorScreen';
import { StaffEventsScreen } from '../screens/events/StaffEventsScreen';
import { GroundDrawScreen } from '../screens/grounds/GroundDrawScreen';
import { GroundEditorScreen } from '../screens/grounds/GroundEditorScreen';
import { GroundImportScreen } from '../screens/grounds/GroundImportScreen';
import { GroundRegisterScreen } from '../screens/grounds/GroundRegisterScreen';
import { RegisterImportScreen } from '../screens/grounds/RegisterImportScreen';
import { IncidentCaseScreen } from '../screens/incidents/IncidentCaseScreen';
import { IncidentDetailScreen } from '../screens/incidents/IncidentDetailScreen';
import {
  IncidentEditScreen,
  IncidentReportScreen,
} from '../screens/incidents/IncidentReportScreen';
import { IncidentTriageScreen } from '../screens/incidents/IncidentTriageScreen';
import { MyIncidentsScreen } from '../screens/incidents/MyIncidentsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MarkerEditorScreen } from '../screens/markers/MarkerEditorScreen';
import { MarkerImportScreen } from '../screens/markers/MarkerImportScreen';
import { MarkersScreen } from '../screens/markers/MarkersScreen';
import { MoreScreen } from '../screens/menus/MoreScreen';
import { StaffConsoleScreen } from '../screens/menus/StaffConsoleScreen';
import { NewsDetailScreen } from '../screens/news/NewsDetailScreen';
import { NewsEditorScreen } from '../screens/news/NewsEditorScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { StaffNewsScreen } from '../screens/news/StaffNewsScreen';
import { OfferDetailScreen } from '../screens/offers/OfferDetailScreen';
import { OfferEditorScreen } from '../screens/offers/OfferEditorScreen';
import { OfferUsesScreen } from '../screens/offers/OfferUsesScreen';
import { OffersScreen } from '../screens/offers/OffersScreen';
import { ShowInStoreScreen } from '../screens/offers/ShowInStoreScreen';
import { SponsorEditorScreen } from '../screens/offers/SponsorEditorScreen';
import { SponsorScreen } from '../screens/offers/SponsorScreen';
import { StaffOfferScreen } from '../screens/offers/StaffOfferScreen';
import { StaffOffersScreen } from '../screens/offers/StaffOffersScreen';
import { StaffSponsorsScreen } from '../screens/offers/StaffSponsorsScreen';
import { UnsentScreen } from '../screens/queue/UnsentScreen';
import { MyZonesScreen } from '../screens/zones/MyZonesScreen';
import { StaffZoneEditorScreen } from '../screens/zones/StaffZoneEditorScreen';
import { StaffZonesScreen } from '../screens/zones/StaffZonesScreen';
import { ZoneEditorScreen } from '../screens/zones/ZoneEditorScreen';
import { ZoneLayerEditorScreen } from '../screens/zones/ZoneLayerEditorScreen';

interface ScreenEntry<Name extends ScreenName = ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** A screen may change it, and add `headerRight`, with `navigation.setOptions`. */
  title: string;
  access: Access;
  hideTabBar: boolean;
}

const entry =
  (hideTabBar: boolean) =>
  <Component>(component: Component, title: string, access: Access) => ({
    component,
    title,
    access,
    hideTabBar,
  });
const inTab = entry(false);
const overTabs = entry(true);

const {
  accounts,
  common,
  competitions,
  contacts,
  documents,
  events,
  grounds,
  incidents,
  map,
  markers,
  news,
  offers,
  queue,
  zones,
} = strings;

const screens: { [Name in Exclude<ScreenName, 'Welcome'>]: ScreenEntry<Name> } =
  {
    Calendar: inTab(CalendarScreen, common.tabs.Calendar, 'anyone'),
    Map: inTab(MapScreen, map.title, 'member'),
    Competitions: inTab(CompetitionsScreen, competitions.title, 'member'),
    Directory: inTab(DirectoryScreen, common.tabs.Directory, 'anyone'),
    More: inTab(MoreScreen, common.tabs.More, 'anyone'),

    Profile: inTab(ProfileScreen, accounts.profile.title, 'signed_in'),
    Verification: overTabs(
      VerificationScreen,
      accounts.verification.title,
      'signed_in',
    ),
    StaffConsole: inTab(StaffConsoleScreen, accounts.staff.console, 'staff'),
    Verifications: inTab(
      VerificationsScreen,
      accounts.staff.verifications,
      'staff',
    ),
    Members: inTab(MembersScreen, accounts.staff.members, 'staff'),

    CompetitionDetail: inTab(
      CompetitionDetailScreen,
      competitions.competition,
      'member',
    ),
    StaffCompetitions: inTab(
      StaffCompetitionsScreen,
      competitions.title,
      'staff',
    ),
    RegistrationList: inTab(
      RegistrationListScreen,
      competitions.staff.registrations,
      'staff',
    ),
    CompetitionEditor: overTabs(
      CompetitionEditorScreen,
      competitions.staff.create,
      'staff',
    ),

    StaffContacts: inTab(StaffContactsScreen, contacts.staff.title, 'staff'),
    ContactEditor: overTabs(
      ContactEditorScreen,
      contacts.staff.editor,
      'staff',
    ),

    Regulations: inTab(RegulationsScreen, documents.title, 'anyone'),
    DocumentViewer: overTabs(
      DocumentViewerScreen,
      documents.viewer.title,
      'anyone',
    ),
    StaffDocuments: inTab(StaffDocumentsScreen, documents.staff.title, 'staff'),
    DocumentEditor: overTabs(
      DocumentEditorScreen,
      documents.staff.editorTitle,
      'staff',
    ),

    EventDetail: inTab(EventDetailScreen, events.event, 'anyone'),
    StaffEvents: inTab(StaffEventsScreen, events.staff.title, 'staff'),
    EventEditor: overTabs(EventEditorScreen, events.event, 'staff'),

    GroundDraw: overTabs(GroundDrawScreen, grounds.draw.title, 'member'),
    GroundImport: overTabs(GroundImportScreen, grounds.import.title, 'member'),
    GroundEditor: overTabs(GroundEditorScreen, grounds.editor.title, 'member'),
    GroundRegister: inTab(GroundRegisterScreen, grounds.browse.title, 'staff'),
    RegisterImport: overTabs(
      RegisterImportScreen,
      grounds.register.title,
      'staff',
    ),

    IncidentReport: overTabs(
      openInOnePlace(IncidentReportScreen),
      incidents.report.title,
      'member',
    ),
    IncidentEdit: overTabs(
      openInOnePlace(IncidentEditScreen),
      incidents.report.editTitle,
      'member',
    ),
    IncidentDetail: inTab(
      IncidentDetailScreen,
      incidents.detail.title,
      'member',
    ),
    MyIncidents: inTab(MyIncidentsScreen, incidents.mine.title, 'member'),
    IncidentTriage: inTab(
      IncidentTriageScreen,
      incidents.triage.title,
      'staff',
    ),
    IncidentCase: inTab(IncidentCaseScreen, incidents.review.title, 'staff'),

    Markers: inTab(MarkersScreen, markers.title, 'member'),
    MarkerEditor: overTabs(
      openInOnePlace(MarkerEditorScreen),
      markers.editor.newTitle,
      'member',
    ),
    MarkerImport: overTabs(
      MarkerImportScreen,
      markers.importing.title,
      'member',
    ),

    News: inTab(NewsScreen, news.title, 'member'),
    NewsDetail: inTab(NewsDetailScreen, news.title, 'member'),
    StaffNews: inTab(StaffNewsScreen, news.title, 'staff'),
    NewsEditor: overTabs(NewsEditorScreen, news.staff.editorTitle, 'staff'),

    Offers: inTab(OffersScreen, offers.title, 'member'),
    OfferDetail: inTab(OfferDetailScreen, offers.offer, 'member'),
    ShowInStore: overTabs(ShowInStoreScreen, offers.showInStore, 'member'),
    OfferUses: inTab(OfferUsesScreen, offers.myUses, 'member'),
    Sponsor: inTab(SponsorScreen, offers.sponsor, 'member'),
    StaffOffers: inTab(StaffOffersScreen, offers.title, 'staff'),
    StaffOffer: inTab(StaffOfferScreen, offers.offer, 'staff'),
    OfferEditor: overTabs(OfferEditorScreen, offers.staff.newOffer, 'staff'),
    StaffSponsors: inTab(StaffSponsorsScreen, offers.staff.sponsors, 'staff'),
    SponsorEditor: overTabs(
      SponsorEditorScreen,
      offers.staff.newSponsor,
      'staff',
    ),

    MyZones: inTab(MyZonesScreen, zones.own.title, 'member'),
    ZoneEditor: overTabs(
      openInOnePlace(ZoneEditorScreen),
      zones.draw,
      'member',
    ),
    StaffZones: inTab(StaffZonesScreen, zones.staff.title, 'staff'),
    StaffZoneEditor: overTabs(StaffZoneEditorScreen, zones.draw, 'staff'),
    ZoneLayerEditor: overTabs(
      ZoneLayerEditorScreen,
      zones.layer.import,
      'staff',
    ),

    // A member whose licence has lapsed must still see what waits.
    Unsent: inTab(UnsentScreen, queue.title, 'signed_in'),
  };

export const entryOf = (name: string): ScreenEntry =>
  screens[name as keyof typeof screens] as ScreenEntry;

/** Any screen can open on any tab, so Back always returns to where the user was. */
export function screensOfTab(tab: TabName): ScreenName[] {
  const isOtherTab = (name: string): boolean =>
    name !== tab && TAB_NAMES.some((other) => other === name);
  return (Object.keys(screens) as ScreenName[]).filter(
    (name) => !isOtherTab(name),
  );
}

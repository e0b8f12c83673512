type OneRecord = { id: string };
/** With no id, the editor makes a new record. */
type NewOrEdited = { id?: string };
type Place = { lat?: number; lon?: number };

export type ScreenParams = {
  Welcome: undefined;
  Calendar: undefined;
  /** With a position, the map opens there. */
  Map: (Place & { markerId?: string }) | undefined;
  Competitions: undefined;
  Directory: undefined;
  More: undefined;

  Profile: undefined;
  Verification: undefined;
  StaffConsole: undefined;
  Verifications: undefined;
  Members: undefined;

  CompetitionDetail: OneRecord;
  StaffCompetitions: undefined;
  RegistrationList: OneRecord;
  CompetitionEditor: NewOrEdited | undefined;

  StaffContacts: undefined;
  ContactEditor: NewOrEdited | undefined;

  Regulations: undefined;
  DocumentViewer: OneRecord & { page?: number; find?: string };
  StaffDocuments: undefined;
  DocumentEditor: NewOrEdited | undefined;

  EventDetail: OneRecord;
  StaffEvents: undefined;
  EventEditor: NewOrEdited | undefined;

  GroundDraw: undefined;
  GroundImport: undefined;
  GroundEditor: OneRecord;
  GroundRegister: undefined;
  RegisterImport: undefined;

  IncidentReport: Place | undefined;
  IncidentEdit: OneRecord;
  IncidentDetail: OneRecord;
  MyIncidents: undefined;
  IncidentTriage: undefined;
  IncidentCase: OneRecord;

  Markers: undefined;
  /** With no position, a new marker waits for the phone's. */
  MarkerEditor: (NewOrEdited & Place) | undefined;
  MarkerImport: undefined;

  News: undefined;
  NewsDetail: OneRecord;
  StaffNews: undefined;
  NewsEditor: NewOrEdited | undefined;

  Offers: undefined;
  OfferDetail: OneRecord;
  ShowInStore: OneRecord;
  OfferUses: undefined;
  Sponsor: OneRecord;
  StaffOffers: undefined;
  StaffOffer: OneRecord;
  OfferEditor: (NewOrEdited & { copyOf?: string }) | undefined;
  StaffSponsors: undefined;
  SponsorEditor: NewOrEdited | undefined;

  MyZones: undefined;
  ZoneEditor: NewOrEdited | undefined;
  StaffZones: undefined;
  StaffZoneEditor: NewOrEdited | undefined;
  ZoneLayerEditor: NewOrEdited | undefined;

  Unsent: undefined;
};

export const dossier = {
  title: (reference: string): string => `Incident report ${reference}`,
  facts: 'Facts',
  reporter: 'Reporter',
  timeline: 'Timeline',
  ground: 'Hunting ground',
  noGround: 'Outside any official ground',
  position: 'Latitude, longitude',
  accuracy: 'Accuracy',
  notMeasured: 'Not measured: the reporter gave the position',
  measured: (metres: number): string => `± ${metres} m, as stated by the phone`,
  photosPending: (received: number, pending: number): string =>
    `${received}, and ${pending} not yet received`,
  photoMissing: "This photo is missing from the server's files.",
  identity: 'Identity',
  withheld: 'Withheld',
  accountDeleted: 'The account has been deleted',
  photo: (number: number, count: number): string =>
    `Photo ${number} of ${count}`,
  page: (number: number, count: number): string => `Page ${number} of ${count}`,
  printed: (when: string, timeZone: string): string =>
    `Printed ${when} · Times are ${timeZone}`,
};

/** The columns of the CSV files, and the same facts in the incident PDF. */
export const headings = {
  accuracy: 'Accuracy (m)',
  category: 'Category',
  description: 'Description',
  email: 'E-mail',
  ground: 'Ground',
  latitude: 'Latitude',
  licenceNumber: 'Licence number',
  longitude: 'Longitude',
  month: 'Month',
  name: 'Name',
  offer: 'Offer',
  photos: 'Photos',
  received: 'Received',
  reference: 'Reference',
  registered: 'Registered',
  registryCode: 'Registry code',
  seen: 'Seen',
  sponsor: 'Sponsor',
  staffNote: 'Note to the reporter',
  status: 'Status',
  uses: 'Uses (recorded scans, not checked sales)',
};

export const cells = {
  deletedAccount: 'Deleted account',
  removed: '[removed]',
  registration: {
    confirmed: 'confirmed',
    waitlisted: 'waitlisted',
    cancelled: 'cancelled',
  },
};

export const fileNames = {
  incident: 'incident',
  incidents: 'incidents',
  registrations: 'Registrations',
  uses: 'Uses',
};

import { counted, hectares, whole } from '../numbers';

export const grounds = {
  hectares,
  name: 'Name',
  picker: {
    title: 'Choose a ground',
    filter: 'Filter by name or code',
    mine: 'My grounds',
    recent: 'Recent',
    nearest: 'Nearest first',
    register: 'Official register',
    aroundYou: 'around you',
    away: (distance: string): string => `about ${distance} away`,
    edit: (name: string): string => `Edit ${name}`,
    importFile: 'Import',
    importLabel: 'Import a file',
    draw: 'Draw',
    drawLabel: 'Draw a ground',
    none: 'No grounds yet',
    noneHint:
      'The federation has not published its register. You can import or draw your own ground.',
    noMatch: 'No ground matches',
    noMatchHint: 'Try part of the name, or the registry code.',
    notOnPhone: (name: string): string =>
      `${name} is not on this phone yet. Connect once to download its boundary.`,
    notChosen: 'Ground not changed',
    archived: (name: string): string =>
      `${name} is no longer in the official register. Its last boundary is still shown.`,
  },
  editor: {
    title: 'My ground',
    map: 'The boundary',
    privateNote: 'Only you can see this ground.',
    deleteTitle: 'Delete this ground?',
    deleteMessage: 'Your markers on it are kept.',
  },
  draw: {
    title: 'Draw a ground',
    nameTitle: 'Name your ground',
    saved: 'Ground saved',
  },
  file: {
    formats:
      'GeoJSON, KML, KMZ, GeoPackage, GML, Esri JSON, a walked GPX track or a zipped shapefile.',
    codeColumn: 'Column with the registry code',
    codeInUse: (field: string | null): string => `Code: ${field ?? 'none'}`,
    repaired: 'Repaired: its outline crossed or overlapped itself.',
    gap: (distance: string): string =>
      `The track's ends are ${distance} apart, and a straight line closes it.`,
    rows: (value: number): string =>
      `Made of ${value} rows that share its code.`,
    apart: (distance: string): string =>
      `They lie ${distance} apart, and may be different grounds.`,
    otherNames: (names: string[]): string => `Also called ${names.join(', ')}.`,
    rowsSkipped: (value: number): string =>
      `It lacks ${counted(value, 'skipped row')} with its code.`,
    nameCut: 'Its name was too long and was cut.',
  },
  import: {
    title: 'Import a ground',
    prompt: 'Import your own ground',
    map: 'The shapes in the file',
    partlyOnMap: (value: number): string =>
      `The map shows the first ${whole(value)}. The list has them all.`,
    found: (value: number): string => `${counted(value, 'ground')} found`,
    nothing: 'No boundaries in this file',
    nothingHint: 'It needs an area, or a track that goes round one.',
    confirmGap: 'Tick it to accept that.',
    alreadySaved: 'You already have this ground.',
    repeated: 'It is in the file more than once.',
    sameShape: (name: string): string => `It has the same shape as ${name}.`,
    keepApart: 'To keep them apart, choose None as the code column.',
    twins: (value: number): string =>
      `Left unticked: ${counted(value, 'likely twin')}, with the name and shape of another ground. Tick any that you want all the same.`,
    save: (value: number): string =>
      value === 0
        ? 'Tick a ground to save'
        : `Save ${counted(value, 'ground')}`,
    saved: (value: number): string => `${counted(value, 'ground')} saved`,
  },
  browse: {
    title: 'Ground register',
    menuDescription: 'Browse and import the official boundaries',
    search: 'Search by name or code',
    asList: 'List',
    asMap: 'Map',
    map: 'The official grounds',
    none: 'The register is empty',
    noneChosen: 'No ground chosen',
    tapHint: 'Tap a ground for its code and area.',
    details: (code: string | null, area: number): string =>
      [code, hectares(area)].filter(Boolean).join(' · '),
  },
  register: {
    title: 'Import a register',
    prompt: 'Import the official register',
    promptHint:
      'You see what is new, changed and missing before anything changes for members.',
    needsCode:
      'Choose the column with the registry code. Grounds are matched by it.',
    noMatch:
      'No code in this file matches the register. If these are the same grounds, choose another code column: applying would list each twice.',
    show: 'Show',
    listings: {
      new: 'New',
      changed: 'Changed',
      missing: 'Missing',
      unchanged: 'Unchanged',
      unread: 'Not read',
      to_check: 'To check',
    },
    listing: (label: string, value: number): string =>
      `${label} ${whole(value)}`,
    emptyListing: 'None in this file',
    missingHint:
      'These are in the register but not in the file. They stay unless you tick them to be archived.',
    unreadHint:
      'These are in the file, but their rows could not be read. They stay as they are. The skipped items say why.',
    toCheck: (value: number): string =>
      `The list To check has ${counted(value, 'ground')}.`,
    archive: (name: string): string => `Archive ${name}`,
    areaChange: (before: number, after: number): string =>
      `${hectares(before)} → ${hectares(after)} (${after < before ? '−' : '+'}${hectares(Math.abs(after - before))})`,
    renamed: (before: string): string => `Was called ${before}.`,
    apply: 'Apply to the register',
    applying: 'Applying. Members see all of it or none of it.',
    confirmTitle: 'Apply to the register?',
    confirm: 'Apply',
    summary: (added: number, changed: number, archived: number): string =>
      `${whole(added)} new, ${whole(changed)} changed, ${whole(archived)} archived.`,
    readAgain: 'Read the file again',
    notApplied: 'Not applied',
    applied: 'The register is up to date',
  },
};

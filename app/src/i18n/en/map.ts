import type { CompassPoint } from '@hunting/core/geometry';

export const map = {
  title: 'Map',
  yourPosition: 'Your position',
  lastPosition: 'Your last known position',
  scale: (distance: string): string => `Scale: ${distance}`,
  accuracy: (distance: string): string => `±${distance}`,
  away: (distance: string, direction: string): string =>
    `${distance} ${direction}`,
  directions: {
    N: 'north',
    NE: 'north-east',
    E: 'east',
    SE: 'south-east',
    S: 'south',
    SW: 'south-west',
    W: 'west',
    NW: 'north-west',
  } satisfies Record<CompassPoint, string>,

  location: {
    checking: {
      title: 'Finding your position',
      detail: 'This is quicker under open sky.',
    },
    waiting: {
      title: 'Finding your position',
      detail: 'This is quicker under open sky.',
    },
    stale: { title: 'Position lost', detail: 'Move to more open sky.' },
    not_asked: {
      title: 'Location not allowed yet',
      detail: 'Your position stays on this phone.',
    },
    denied: {
      title: 'Location permission denied',
      detail: 'Allow it in the settings to see where you are.',
    },
    off: {
      title: 'Location is switched off',
      detail: 'Switch it on to see where you are.',
    },
    approximate: {
      title: 'Approximate location only',
      detail: 'Turn on precise location in the settings.',
    },
  },
  allowLocation: 'Allow location',
  allow: 'Allow',
  openSettings: 'Open settings',
  settings: 'Settings',
  browserSettings: 'Allow location in your browser',
  browserSettingsDetail: 'Use the icon beside the address bar.',

  picker: {
    label: 'Position',
    mapLabel: 'Position on the map',
    pinLabel: 'Chosen position',
    useMine: 'Use my position',
    useCentre: 'Use the middle of the map',
    leftEmpty: 'You left it with no position, so place the pin on the map.',
    summary: {
      none: 'No position yet',
      here: 'Position: where you are now',
      away: (way: string): string => `Position: ${way} of you`,
      at: (coordinates: string): string => `Position: ${coordinates}`,
    },
    hintEmpty: 'Tap the map to set the position.',
    hintPlaced: 'Tap the map, or hold and drag the pin, to move it.',
    coarse: (accuracy: string): string =>
      `Low accuracy (${accuracy}). Check the pin, and move it if needed.`,
  },

  banner: {
    inside: (ground: string): string => `Inside ${ground}`,
    outside: 'Outside ground boundary',
    lowAccuracy: 'Low accuracy',
    noGround: 'No ground chosen',
    noGroundDetail: 'Choose one to see if you are inside.',
    loadingGround: 'Loading the boundary',
    loadingGroundDetail: 'It stays on this phone afterwards.',
    missingGround: 'Boundary not on this phone',
    missingGroundDetail: 'It downloads as soon as there is signal.',
    toBoundary: (distance: string, direction: string): string =>
      `Boundary ${distance} to the ${direction}`,
    unsure: (distance: string, accuracy: string): string =>
      `Boundary ${distance} away: too close to be sure at ${accuracy}`,
    unsureBriefly: (distance: string): string =>
      `Too close to the boundary: ${distance}`,
    coarse: (accuracy: string, distance: string): string =>
      `${accuracy}, and the boundary is about ${distance} away`,
    unknownAccuracy: 'The phone does not say how exact this position is.',
    noAccuracy: 'Accuracy unknown',
    lastFix: (age: string): string =>
      `Last fix ${age} ago. Move to more open sky.`,
    seconds: (count: number): string => `${count} s`,
    minutes: (count: number): string => `${count} min`,
    details: 'Zones here, coordinates and alerts',
    archived: 'This ground is no longer in the official register.',
    archivedBriefly: 'No longer in the official register',
  },

  chooseGround: 'Choose a ground',
  changeGround: (name: string): string => `${name}. Choose a ground`,
  followMe: 'Follow me',
  fitGround: 'Show the whole ground',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  layers: 'Layers and offline map',
  layersTitle: 'Layers',
  dismiss: 'Not now',
  markerList: 'List of markers',
  fieldReady: 'Ready for the field',
  actions: 'Mark or report',
  closeActions: 'Close the actions',
  markHere: 'Mark here',
  reportIncident: 'Report incident',

  position: {
    title: 'Your position',
    format: 'Coordinate format',
    formats: { decimal: 'Decimal degrees', utm: 'UTM' },
    datum: 'WGS84',
    copy: 'Copy coordinates',
    copied: 'Coordinates copied',
    notCopied: 'The coordinates could not be copied',
    alertTitle: 'Boundary alert',
    alertDetail:
      'The phone vibrates once when you cross the boundary, or enter a no-hunting or safety zone, but only while the map is on screen. It cannot warn you from a pocket with the screen off.',
    keepAwake: 'Keep the screen awake',
    keepAwakeHint: 'While the map is open. Uses more battery.',
  },
  alertHint: {
    message: 'Keep screen on for alerts',
    kept: 'The screen stays on',
    keptDetail: 'Alerts work only while this map is on screen.',
  },
};

export const basemap = {
  title: 'Basemap',
  choices: {
    federation: 'Federation map',
    terrain: 'Topographic',
    standard: 'Standard',
    satellite: 'Satellite',
  },
  federationHint: 'Works with no signal once it is saved',
  platformHint: 'Needs a connection',

  offlineTitle: 'Offline map',
  save: 'Save map for offline',
  resume: 'Resume saving',
  update: 'Update the map',
  withSize: (action: string, size: string): string => `${action} (${size})`,
  saving: 'Saving the map',
  cancel: 'Cancel saving',
  notSaved: 'The map was not saved',
  heldUp: 'The map is not saved yet',
  checking: 'Checking the saved map',
  measuring: 'Working out the size',
  sizeUnknown: 'Connect to see the size and save it.',
  status: {
    missing: (ground: string): string =>
      `Save the map of ${ground} and 500\u00a0m around it, to see it with no signal.`,
    partial: (ground: string): string =>
      `Part of the map of ${ground} is missing from this phone.`,
    outdated: (ground: string): string =>
      `The federation has a newer map of ${ground}. The saved one still works.`,
    saved: (ground: string): string => `The map of ${ground} is on this phone.`,
  },
  obstacles: {
    no_ground: 'Choose a ground to save its map.',
    no_basemap:
      'Your federation has not installed a map of its own, and other maps cannot be saved. The boundary, your markers and your position still work with no signal.',
    off_the_map: "This ground lies outside the federation's map.",
    too_large:
      'This ground is too large to save: its map would have more than 20,000 tiles.',
  },

  gaps: {
    not_installed: 'Your federation has no base map',
    loading: 'Loading the map',
    unreachable: 'No connection, and no saved map',
    outside: "Outside the federation's map",
    overview: 'No detail is saved here',
  },

  savedMaps: 'Saved maps',
  spaceUsed: (size: string): string => `${size} used on this phone`,
  unfinished: 'Unfinished',
  remove: 'Remove',
  removeLabel: (ground: string): string => `Remove the map of ${ground}`,
  removeTitle: 'Remove this map?',
  removeMessage: (ground: string): string =>
    `You will need a connection to see the map of ${ground} again.`,
  notRemoved: 'The map was not removed',

  offer: (size: string): string => `Save map on data (${size})`,
  saveNow: 'Save now',
  onWifi: 'Wait for Wi-Fi',
};

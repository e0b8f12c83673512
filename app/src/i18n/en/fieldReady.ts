import { counted } from '../numbers';

export const fieldReady = {
  title: 'Ready for the field',
  states: {
    ready: 'Ready',
    lacking: 'Needs attention',
    working: 'In progress',
    irrelevant: 'Not needed',
    unavailable: 'Not available',
  },
  checking: 'Checking…',
  verdicts: {
    ready: {
      title: 'You can leave coverage',
      message: 'Everything you need is on this phone.',
    },
    withoutMap: {
      title: 'The map will be missing',
      message:
        'The rest is on this phone. Where there is no map, the boundary, your markers and your position show on a blank background.',
    },
    unconfirmed: {
      title: 'Everything is on this phone',
      message: 'The server did not answer, so there may be newer versions.',
    },
    working: {
      title: 'One moment',
      message: 'Stay in coverage until this is done.',
    },
    lacking: (count: number): { title: string; message: string } => ({
      title: 'Not ready yet',
      message: `${count === 1 ? 'One thing needs' : `${count} things need`} attention.`,
    }),
  },
  fixAll: 'Get everything ready',
  mobileData: 'This uses mobile data.',
  needsConnection: 'This needs a connection.',
  fixing: 'Working on it…',
  notFixed: 'Not everything could be done',
  holdUps: {
    no_wifi: 'The download is waiting for Wi-Fi.',
    no_signal: 'The download was cut off. It goes on when the server answers.',
  },

  membership: {
    title: 'Membership',
    valid: (day: string): string => `Valid until ${day}`,
    ending: (day: string): string =>
      `Ends on ${day}, and the map locks after that. Ask the federation to renew it.`,
    contact: 'Open the directory',
  },
  boundary: {
    title: 'Boundary',
    none: 'No ground chosen',
    deleted: 'The chosen ground has been deleted',
    missing: 'Not on this phone',
    outdated: 'The register has a newer one',
    archived: (ground: string): string =>
      `${ground} is no longer in the official register`,
    current: (ground: string): string => `${ground} is on this phone`,
  },
  surroundings: {
    title: 'Neighbours and zones',
    noGround: 'Needs a ground and its boundary first',
    unsentGround: 'They come once your ground has been sent',
    missing: 'Not on this phone',
    outdated: 'The federation has newer ones',
    ready: (neighbours: number, zones: number): string =>
      zones === 0
        ? `${counted(neighbours, 'neighbour')} on this phone. Staff have published no zones here`
        : `${counted(neighbours, 'neighbour')} and ${counted(zones, 'zone')} on this phone`,
  },
  map: {
    title: 'Map',
    obstacles: {
      no_ground: 'Needs a ground and its boundary first',
      no_basemap:
        'The federation offers no map to save. The boundary, your markers and your position work without one.',
      off_the_map: "This ground lies outside the federation's map",
      too_large: 'This ground is too large to save a map for',
    },
    missing: 'Not saved',
    partial: 'Only partly saved',
    outdated: 'The federation has a newer map',
    saving: 'Saving…',
    saved: 'Saved for this ground',
    partlyOffTheMap:
      "Saved, but part of this ground lies outside the federation's map",
  },
  markers: {
    title: 'Markers and photos',
    unsaved: 'Your markers are not saved on this phone',
    photosMissing: (count: number): string =>
      `${counted(count, 'photo')} not on this phone`,
    none: 'You have no markers',
    ready: (markers: number, photos: number): string =>
      `${counted(markers, 'marker')} and ${counted(photos, 'photo')} on this phone`,
    saving: 'Saving…',
    phoneFull: 'The phone may be full. Free some space and try again.',
  },
  orders: {
    title: 'Season orders',
    unknown: 'The list has never been loaded',
    missing: (missing: number, total: number): string =>
      `${missing} of ${total} not saved or out of date`,
    saving: 'Saving…',
    none: 'None is in force',
    ready: (total: number): string => `${total} saved and current`,
  },
  unsent: {
    title: 'Unsent work',
    none: 'Nothing is waiting',
    waiting: (count: number): string =>
      `${counted(count, 'item')} not sent yet`,
    review: 'Review',
  },
  location: {
    title: 'Location',
    granted: 'Precise location is allowed',
  },
};

import type { ZoneKind } from '@hunting/core/zones';
import { counted } from '../numbers';

export const land = {
  kinds: {
    no_hunting: 'No-hunting zone',
    safety: 'Safety zone',
    disease: 'Disease zone',
    hazard: 'Hazard',
    season: 'Season zone',
  } satisfies Record<ZoneKind, string>,

  inZone: (kind: string, name: string): string => `${kind}: ${name}`,
  nearZone: (kind: string, distance: string, name: string): string =>
    `${kind} ${distance} away: ${name}`,
  maybeNearZone: (kind: string, name: string): string =>
    `${kind} here or near: ${name}`,
  tooClose: (accuracy: string): string => `Too close to be sure at ${accuracy}`,
  inNeighbour: (name: string): string => `In ${name}`,
  maybeInNeighbour: (name: string): string => `Perhaps in ${name}`,
  choose: 'Choose',
  chooseNamed: (name: string): string => `Choose ${name}`,
  notChosen: 'Ground not chosen',

  doubts: {
    loading: 'Checking the zones…',
    missing: 'Zones are not on this phone',
    outdated: 'The zones here are out of date',
    uncovered: 'Zones are not known this far out',
  },
  old: (day: string): string => `Zones last checked ${day}`,
  nonePublished: 'Staff have published no zones here',
  caveat:
    'The map shows only the zones that staff have published, and your own. Other rules may apply anywhere.',

  legend: {
    title: 'Legend',
    ground: 'Your ground',
    neighbour: 'Neighbouring ground',
    seasons: 'Show season zones',
  },

  zone: {
    several: (count: number): string => `${counted(count, 'zone')} here`,
    more: (count: number): string =>
      `And ${counted(count, 'other')}. Zoom in to pick one.`,
    own: 'Your own zone',
    within: {
      area: (distance: string): string => `The area, and ${distance} around it`,
      line: (distance: string): string => `${distance} on each side`,
      point: (distance: string): string => `${distance} all round`,
    },
    between: (first: string, last: string): string => `${first} to ${last}`,
    from: (day: string): string => `From ${day}`,
    until: (day: string): string => `Until ${day}`,
    always: 'No end date',
  },
};

import type { MarkerType } from '@hunting/core/markers';
import { counted, whole } from '../numbers';

export const markers = {
  title: 'Markers',
  menuDescription: 'Feeders, water points, blinds and their upkeep',
  types: {
    feeder: 'Feeder',
    water_point: 'Water point',
    blind: 'Blind',
    trail_camera: 'Trail camera',
    track: 'Track',
    other: 'Other',
  } satisfies Record<MarkerType, string>,
  cluster: (count: number, overdue: number): string =>
    counted(count, 'marker') +
    (overdue > 0 ? `, ${whole(overdue)} overdue` : ''),
  here: 'right here',
  unsent: 'not sent yet',

  filter: {
    title: 'Filters',
    label: 'Filter the markers',
    labelWhileOn: (count: number): string => `Filter the markers, ${count} on`,
    show: (count: number): string => `Show ${counted(count, 'marker')}`,
    nothing:
      'You have no markers to filter yet. Hold a finger on the map to add one.',
    overdue: (count: number): string => `Overdue (${count})`,
  },

  list: {
    add: 'New marker',
    search: 'Search names and notes',
    nearestFirst: (count: number): string =>
      `${counted(count, 'marker')}, nearest first`,
    newestFirst: (count: number): string =>
      `${counted(count, 'marker')}, newest first until your position is known`,
    emptyTitle: 'No markers yet',
    emptyMessage:
      'Hold a finger on the map to mark a feeder, a blind or a track. Or import from your GPS.',
    noMatchTitle: 'No marker matches',
    showAll: 'Show all',
    files: 'Import and export',
  },

  several: {
    start: 'Select',
    end: 'Stop selecting',
    selected: (count: number): string => `${whole(count)} selected`,
    all: 'Select all',
    first: (most: number): string => `Select first ${whole(most)}`,
    none: 'Select none',
    limit: (most: number): string => `You can select ${whole(most)} at a time`,
    actions: {
      type: 'Type',
      interval: 'Interval',
      check: 'Check',
      delete: 'Delete',
    },
    typeTitle: (count: number): string =>
      `New type for ${counted(count, 'marker')}`,
    intervalTitle: (count: number): string =>
      `Interval for ${counted(count, 'marker')}`,
    intervalHint: 'With no interval, a marker is never overdue.',
    setInterval: 'Set interval',
    removeInterval: 'Remove interval',
    checkTitle: (count: number): string =>
      `${counted(count, 'marker')} checked today`,
    deleteTitle: (count: number): string =>
      `Delete ${counted(count, 'marker')}?`,
    deleteMessage:
      'Their photos and checks go too, from all your phones. You can undo a delete only until it is sent.',
    deleteLabel: (count: number): string =>
      `Delete ${counted(count, 'marker')}`,
    storing: 'Saving on this phone',
    queued: {
      edit: (count: number): string =>
        `${counted(count, 'change')} saved on this phone`,
      delete: (count: number): string => `${counted(count, 'delete')} queued`,
    },
    storedOnly: (stored: number, count: number): string =>
      stored === 0
        ? 'No marker was changed'
        : `Only ${whole(stored)} of ${whole(count)} saved. The rest are still selected`,
    waitingDeletes: (count: number): string =>
      `${counted(count, 'delete')} not sent yet`,
    undone: (count: number): string =>
      count === 0
        ? 'Too late to undo'
        : `Undo queued for ${counted(count, 'marker')}`,
  },

  editor: {
    newTitle: 'New marker',
    editTitle: 'Edit marker',
    type: 'Type',
    name: 'Name',
    notes: 'Notes',
    interval: 'Days between checks',
    intervalHint: 'Optional. The marker shows as overdue when a check is late.',
    saved: 'Marker saved',
    deleted: 'Marker deleted',
    sentLater: 'It is sent when you have a connection.',
    deleteLabel: 'Delete marker',
    deleteTitle: 'Delete this marker?',
    deleteMessage: (name: string): string =>
      `"${name}" is removed from all your phones, with its photos and checks.`,
    restored: 'This is the marker that you had not finished.',
    full: (most: number): string =>
      `You can have at most ${most.toLocaleString('en')} markers. Delete some first.`,
  },

  sheet: {
    showOnMap: 'Show on map',
    alsoHere: 'Also here',
  },

  upkeep: {
    title: 'Upkeep',
    overdue: 'Overdue',
    overdueBy: (days: number): string => `Overdue by ${counted(days, 'day')}`,
    dueToday: 'Due today',
    dueIn: (days: number): string => `Due in ${counted(days, 'day')}`,
    every: (days: number): string =>
      days === 1 ? 'Every day' : `Every ${days} days`,
    never: 'Not checked yet.',
    today: 'Today',
    check: 'Checked today',
    note: 'Note (optional)',
    notePlaceholder: 'Refilled, new batteries…',
    saveCheck: 'Save check',
    earlier: (count: number): string => `Show earlier checks (${count})`,
    remove: (day: string): string => `Remove the check of ${day}`,
    removeTitle: 'Remove this check?',
    removeMessage: (day: string): string =>
      `The check of ${day} leaves the history.`,
    removeLabel: 'Remove',
  },

  exporting: {
    fileName: (day: string, extension: string): string =>
      `markers-${day}.${extension}`,
    as: (count: number, format: string): string =>
      `Export ${counted(count, 'marker')} as ${format}`,
    partial: 'Only those on this phone. Some may not have arrived yet',
    formats: {
      gpx: {
        label: 'GPX',
        description: 'For GPS handhelds and outdoor apps',
      },
      kml: { label: 'KML', description: 'For Google Earth' },
      geojson: { label: 'GeoJSON', description: 'For QGIS and other GIS' },
    },
    failed: 'The file could not be shared',
    failedDetail: 'Check that the phone has free space.',
  },

  importing: {
    title: 'Import waypoints',
    formats: 'From a GPS file, a map file or a spreadsheet',
    introTitle: 'Bring your waypoints',
    intro:
      'Choose a GPX, KML, KMZ, GeoJSON or other map file, or a spreadsheet of points (Excel, OpenDocument or CSV). You see what it holds before anything is saved. Reading it needs a connection.',
    mapLabel: 'The waypoints on the map',
    fresh: (count: number): string => `${whole(count)} new`,
    known: (count: number): string => `${whole(count)} already yours`,
    cutCount: (count: number): string => `${whole(count)} shortened`,
    repeated: (count: number): string => `${whole(count)} repeated`,
    found: (count: number): string => `${counted(count, 'waypoint')} found`,
    freshSection: 'New',
    knownSection: 'Already among your markers',
    repeatedSection: 'In the file more than once',
    nowCalled: (name: string): string => `Your marker ${name}`,
    noWaypoints: 'This file holds no waypoints.',
    nothingNew:
      'You seem to have every waypoint in this file. Tick any that you want all the same.',
    types: 'Types',
    groupSize: (label: string, count: number): string =>
      `${label} (${whole(count)})`,
    untyped: 'Waypoints with no type',
    cut: {
      name: (most: number): string => `Name cut to ${most} characters`,
      notes: (most: number): string => `Notes cut to ${most} characters`,
    },
    endsWith: (ending: string): string => `They now end: "…${ending}"`,
    submit: (count: number): string =>
      count === 0
        ? 'Tick a waypoint to import'
        : `Import ${counted(count, 'marker')}`,
    done: (count: number): string => `${counted(count, 'marker')} imported`,
    batchLabel: (count: number): string => counted(count, 'imported marker'),
    noRoom: (room: number, most: number): string =>
      `You have room for ${room} more: a member can have ${most.toLocaleString('en')} markers. Untick some, or delete old markers.`,
  },
};

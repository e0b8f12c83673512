import { counted, hectares, whole } from '../numbers';

export const zones = {
  draw: 'Draw a zone',
  ended: 'Ended',
  notBegun: 'Not in force yet',
  fields: {
    name: 'Name',
    kind: 'Kind',
    distance: 'Distance in metres',
    distanceHint:
      'The zone reaches this far from a point or a line. For an area it is optional, and adds a margin.',
    firstDay: 'First day (optional)',
    lastDay: 'Last day (optional)',
    note: 'Note (optional)',
  },
  shape: {
    label: 'Shape',
    names: { area: 'Area', line: 'Line', point: 'Point' },
    draw: 'Draw on the map',
    change: 'Change on the map',
    redraw: 'Draw it again',
    tooDetailed: 'This shape is too detailed to change by hand.',
    replace: {
      title: 'Start another shape?',
      message: 'What has been drawn is taken off the form.',
      confirmLabel: 'Start again',
    },
    unfinished: 'Draw the zone on the map',
    map: 'The zone',
    another: (shape: string): string => `Another shape: ${shape}`,
    area: (area: number, metres: number | null): string =>
      metres
        ? `${hectares(area)}, and ${whole(metres)}\u00a0m around`
        : hectares(area),
    line: (metres: number): string => `${whole(metres)}\u00a0m from a line`,
    point: (metres: number): string => `${whole(metres)}\u00a0m from a point`,
  },
  own: {
    title: 'My zones',
    editTitle: 'My zone',
    none: 'No zones of your own',
    noneHint:
      'Draw a house, a track or a refuge, and the map tells you when you are in it. It works with no signal.',
    privateNote: 'Only you can see this zone.',
    resumed: 'This is the zone that you had not finished.',
    saved: 'Zone saved',
    edit: (name: string): string => `Edit ${name}`,
    deleteTitle: 'Delete this zone?',
    deleteMessage: 'The map stops warning you of it.',
  },
  staff: {
    title: 'Zones',
    menuDescription: 'Reserves, safety zones and hazards on every member’s map',
    layers: 'Imported layers',
    drawn: 'Drawn zones',
    none: 'No zones published',
    noneHint:
      'Import reserves, roads or houses from a map file, or draw one zone.',
    partlyLoaded: 'Only part of this list could be loaded.',
    editor: {
      editTitle: 'Zone',
      createLabel: 'Publish',
      saved: 'Zone saved',
      deleted: 'Zone deleted',
      deleteTitle: 'Delete this zone?',
      deleteMessage:
        'It leaves each member’s map when their phone next connects.',
    },
  },
  layer: {
    import: 'Import a layer',
    file: 'File',
    prompt: 'Import zones from a file',
    formats:
      'Areas, lines or points in GeoJSON, KML, KMZ, GeoPackage, GML, Esri JSON, GPX or a zipped shapefile, or points in a spreadsheet. Members see nothing until you publish.',
    needsFile: 'Choose a file that holds zones',
    nothing: 'This file holds no area, line or point that can be used.',
    replace: 'Replace with another file',
    replacing: 'Saving replaces every zone of this layer with those below.',
    keepFile: 'Keep the published zones',
    map: 'The layer’s zones',
    contents: (counts: Record<'areas' | 'lines' | 'points', number>): string =>
      [
        counts.areas > 0 && counted(counts.areas, 'area'),
        counts.lines > 0 && counted(counts.lines, 'line'),
        counts.points > 0 && counted(counts.points, 'point'),
      ]
        .filter(Boolean)
        .join(', '),
    withDistance: (contents: string, metres: number): string =>
      `${contents} · ${whole(metres)}\u00a0m around`,
    repaired: (value: number): string =>
      `Repaired: ${counted(value, 'area')} whose outline crossed itself.`,
    list: 'List the zones',
    listTitle: 'Zones in this layer',
    search: 'Search by name',
    noMatch: 'No zone matches',
    unnamed: 'Takes the layer’s name',
    editor: {
      editTitle: 'Layer',
      createLabel: 'Publish',
      saved: 'Layer saved',
      deleted: 'Layer deleted',
      deleteTitle: 'Delete this layer?',
      deleteMessage:
        'All of its zones leave each member’s map when their phone next connects.',
    },
  },
};

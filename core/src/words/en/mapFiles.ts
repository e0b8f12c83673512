export const mapFileErrors = {
  coordinate_system_missing:
    'The file names no coordinate system, and its coordinates ({x}, {y}) are not degrees. Enter the EPSG code that it was made in.',
  'coordinate_system_unusable.code':
    '{system} is not a known coordinate system. Check the code.',
  'coordinate_system_unusable.datum':
    'The shift from the datum of {@system} to WGS84 is not known. Enter the EPSG code, or export the file as WGS84.',
  'coordinate_system_unusable.grids':
    'To place the datum of {@system} within 3 m, the server needs the package proj-data. Ask your federation to install it, or export the file as WGS84.',
  'coordinate_system_unusable.misfit':
    'The coordinates do not fit the system of {@system}. Enter the EPSG code that the file was made in.',
  'coordinate_system_unusable.name':
    'The file\'s coordinate system, "{name}", is not known. Enter its EPSG code.',
  'coordinate_system_unusable.rivals':
    'The published shifts from the datum of {@system} to WGS84 disagree by several metres at this place. Export the file as WGS84.',
  'coordinate_system_unusable.unsupported':
    'The coordinate system of {@system} is not supported. Export the file as WGS84, or enter its EPSG code if it has another.',
  'map_file_too_large.waypoints':
    'The file holds more than {#most} waypoints, which is the most markers that a member can have.',
  'map_file_too_large.zones':
    'The file holds more than {#most} zones, which is the most that a layer can have. Split it.',
  'map_file_too_large.zip':
    'The zip unpacks to more than {megabytes} MB, the limit for a map file.',
  too_many_vertices:
    '"{name}" has {#count} vertices. A ground can have at most {#most}.',
  'too_many_vertices.zone':
    '"{name}" has {#count} vertices. An imported zone can have at most {#most}.',
  unknown_column: 'The file has no column "{column}". It has: {columns}.',
  'unknown_column.none': 'The file has no column "{column}". It has: none.',
  'unreadable_map_file.damaged':
    'The file is damaged or incomplete {format}. Download or export it again.',
  'unreadable_map_file.dbf': "The shapefile's table (.dbf) is incomplete.",
  'unreadable_map_file.empty': 'The file is empty.',
  'unreadable_map_file.format':
    'This is not a map file. Choose GeoJSON, KML, KMZ, GPX, GeoPackage, GML, Esri JSON, a zipped shapefile or, for points, a spreadsheet.',
  'unreadable_map_file.json':
    'The file is damaged or incomplete JSON ({detail}).',
  'unreadable_map_file.mixedSystems':
    'One layer of the file mixes coordinate systems. Export it in a single one.',
  'unreadable_map_file.noFeatures':
    'The file holds no points, lines or areas. Export it again with the layers that you need.',
  'unreadable_map_file.noneReadable':
    'Nothing in the file can be read. Feature 1: {@reason}',
  'unreadable_map_file.noCpg':
    'The shapefile does not say how its accents are encoded. Choose the encoding, or add a .cpg file that names it.',
  'unreadable_map_file.onePart':
    'This is one part of a shapefile. Put the .shp, .dbf and .prj files in one zip, and choose that.',
  'unreadable_map_file.otherJson':
    'The file is JSON but not GeoJSON, nor Esri JSON with plain coordinates. Export it again as GeoJSON.',
  'unreadable_map_file.otherXml':
    'The file is XML, but neither KML nor GPX nor GML.',
  'unreadable_map_file.otherZip':
    'The zip holds no .shp, .kml, .gpx, .geojson, .gpkg or .gml file.',
  'unreadable_map_file.password':
    'The zip has a password. Save a copy without one.',
  'unreadable_map_file.rows':
    'The shapefile has {shapes} shapes but {rows} rows in its table, so names cannot be matched to shapes.',
  'unreadable_map_file.shp': 'The shapefile (.shp) is damaged or incomplete.',
  'unreadable_map_file.text':
    "The file's text is not valid {encoding}. Choose the encoding that it was saved in.",
  'unreadable_map_file.xml':
    'The file is damaged or incomplete XML ({detail}).',
  'unreadable_map_file.zip':
    'The zip is damaged or incomplete. Download it again.',
} as const;

/** Why a part of a map file is left out. */
export const skipped = {
  area: 'An area, not a point',
  line: 'A line, not a point',
  noPosition: 'It has no position',
  point: 'A point, not an area.',
  track: 'A line. Tracks count only in a file with no areas.',
  unreadable: 'Its coordinates cannot be read.',
  link: 'It is only a link to an online map. Open that map and export its data as KML or KMZ. In Google My Maps, untick "Keep data up to date with network link KML".',
  cut: 'The portal sent only some of its features, and left out the rest.',
  strayLine: 'A line that is not part of its closed outline.',
  empty: 'It has no coordinates.',
  longCode: 'Its code is longer than {most} characters.',
  noCode: 'It has no registry code.',
  fewPoints: 'Too few points to enclose an area.',
  tangled: 'It crosses itself too often to repair.',
  noArea: 'It encloses no area.',
} as const;

export const encoding = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Western European (Windows-1252, Latin-1)',
  'iso-8859-15': 'Western European (Latin-9)',
  cp850: 'Western European (DOS 850)',
  macintosh: 'Western European (Mac)',
  'windows-1250': 'Central European (Windows-1250)',
  'iso-8859-2': 'Central European (Latin-2)',
  cp852: 'Central European (DOS 852)',
  'windows-1257': 'Baltic (Windows-1257)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  'utf-16': 'Unicode (UTF-16)',
} as const;

export const spreadsheetErrors = {
  'coordinate_system_missing.datum':
    'The sheet says that its positions are in {datum}. Enter the EPSG code that they were taken in.',
  'spreadsheet_too_large.bytes': 'A spreadsheet can be at most {megabytes} MB.',
  'spreadsheet_too_large.rows': 'A spreadsheet can have at most {#most} rows.',
  'unknown_column.position':
    'Choose one column for the latitude and another for the longitude.',
  'unreadable_spreadsheet.damaged':
    'The file is damaged, or is not a spreadsheet. Save it again as .xlsx or CSV.',
  'unreadable_spreadsheet.noPositions':
    'No row of the sheet has a position. It needs a latitude and a longitude, or an X and a Y.',
  'unreadable_spreadsheet.password':
    'The spreadsheet has a password. Save a copy without one.',
  'unreadable_spreadsheet.quote':
    'Row {row} has a quotation mark that is not closed at the end of its cell. Remove it, or save the sheet as .xlsx.',
} as const;

/** Why a row, or a whole sheet, gives no point. */
export const skippedRows = {
  stray:
    'It lies far from the others, and would lie among them with a minus or with its numbers swapped. Correct it, or mark the numbers N, S, E or W.',
  whichColumns:
    'The headings do not say which columns hold the position. Choose them, or head them Latitude and Longitude.',
  whichOrder:
    'Either of "{first}" and "{second}" could be the latitude. Choose which, or mark the numbers N, S, E or W.',
  whichSide:
    'The numbers have no sign or sure letter, so they could be west or south. If they are, choose "{column}". If not, choose the columns as they are headed.',
  total: 'A total, not a point.',
  shifted:
    'It has more cells than there are headings. Put quotation marks round any cell that holds the separator.',
  badPosition: 'Its position, "{text}", cannot be read.',
  coarse: 'Its position, "{text}", is in whole degrees, which is too coarse.',
  notDegrees: 'Its position, "{text}", is not in degrees like the others.',
  notMetres: 'Its position, "{text}", is not in metres like the others.',
  thousands:
    'In its position, "{text}", a mark could be for decimals or for thousands. Write the numbers without grouping.',
  otherZone:
    'It is in UTM zone {zone}, and the EPSG code is not. Import the file again with the code of that zone.',
  misfit: 'Its position, "{text}", does not fit the coordinate system.',
} as const;

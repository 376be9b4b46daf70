export const dropImport = {
  open: 'Import file',
  export: 'Export CSV',
  title: 'Import drops',
  introTitle: 'Add many drops at once',
  introMessage: 'You check them on the map before anything is saved.',
  spreadsheetTitle: 'Spreadsheet saved as CSV',
  spreadsheetMessage:
    'One drop per row, under a header like the one below. Kind, Coins and Radius columns are optional.',
  mapFileTitle: 'GPX, KML, KMZ or GeoJSON',
  mapFileMessage:
    'From Google My Maps, Google Earth or a GPS app. Each point becomes a drop.',
  sampleTitle: 'North gate',
  defaults:
    'Unless the file says otherwise, each drop is a 10-coin collectible with a 40 m radius.',
  limits: 'Up to 5 MB and 5,000 rows.',
  pick: 'Choose a file',
  pickAnother: 'Choose another file',
  reading: 'Reading {{name}}…',
  tooLarge:
    'This file holds more than {{size}}. Split it and import each part.',
  unreadable:
    'We couldn’t open that file. Save it to this phone and choose it again.',
  empty: 'This file has no rows or points.',
  map: 'Map of the drops in the file',
  noErrors: 'No errors found',
  errorsSkipped: 'Rows with errors are left out',
  rows: 'Rows',
  invalidRows: 'With errors ({{total, number}})',
  validRows: 'Ready ({{total, number}})',
  row: 'Row {{number}}',
  untitled: 'No title',
  field: {
    title: 'Title',
    lat: 'Latitude',
    lng: 'Longitude',
    kind: 'Kind',
    coins: 'Coins',
    radiusM: 'Radius',
  },
  quizNotice: 'Imported quizzes stay paused until you add their questions.',
  confirm_one: 'Import {{count, number}} drop',
  confirm_other: 'Import {{count, number}} drops',
  unconfirmed:
    'We couldn’t confirm the import. Try again: no drop is added twice.',
  imported_one: '{{count, number}} drop imported',
  imported_other: '{{count, number}} drops imported',
  importedMessage: 'Tap any of them in the list to edit it.',
  skipped_one:
    '{{count, number}} row with errors was left out. Fix it in a new file and import only that.',
  skipped_other:
    '{{count, number}} rows with errors were left out. Fix them in a new file and import only those.',
};

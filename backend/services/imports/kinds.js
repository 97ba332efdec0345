/*
 * What can be imported, by the name of the collection that it fills. The routes and the command are made from this.
 *
 *   from, megabytes   the file: what it is, and its largest size
 *   into      the collection that it fills, where that has another name
 *   options   a schema of what else the editor chooses. A route takes `name` in its body, and the rest in its query
 *   codes     of the errors for a file that is refused, and for one over a limit
 *   held      (task) => what the reader needs from the database, to be added to the task
 *   reader    a module that runs in a worker. Its `readChanges(task, onProgress)` gives `{report, pages, …}` or throws
 *             FileRefused. The report has `warnings` and a `digest` of what would change. A page is `{lastId, items}`,
 *             with `items` as JSON text
 *   memory    the most megabytes for the reader's heap, where that is not the usual
 *   switchOn  ({kind, batch, …the reader's answer}) makes the batch in import_pages count, inside one transaction
 *   describe  (report) => lines for the terminal
 */
import { record } from '#rules/common/fields.js';
import { IMPORT_MEGABYTES, IMPORT_TABLES, MAP_MEGABYTES } from '#rules/content/imports.js';
import { FEED_MEGABYTES, feedImportSchema } from '#rules/transit/schemas.js';
import { describeMap, heldMap, switchOnMap } from './map.js';
import { describeRecords, heldRecords } from './records.js';
import { switchOnRecords } from './staging.js';
import { describeFeed, heldFeed, switchOnFeed } from './timetable.js';

const table = (name) => ({
  from: name === 'places' ? 'CSV, .xlsx or Overpass JSON' : 'CSV or .xlsx',
  megabytes: IMPORT_MEGABYTES,
  options: record({}),
  codes: { refused: 'bad_import', tooLarge: 'import_too_large' },
  held: heldRecords,
  reader: './recordChanges.js',
  switchOn: switchOnRecords,
  describe: describeRecords,
});

export const IMPORT_KINDS = {
  ...Object.fromEntries(IMPORT_TABLES.map((name) => [name, table(name)])),
  transit: {
    from: 'a GTFS zip',
    megabytes: FEED_MEGABYTES,
    options: feedImportSchema,
    codes: { refused: 'bad_feed', tooLarge: 'feed_too_large' },
    held: heldFeed,
    reader: './timetableChanges.js',
    switchOn: switchOnFeed,
    describe: describeFeed,
  },
  map: {
    from: 'an OpenStreetMap extract (.osm.pbf)',
    megabytes: MAP_MEGABYTES,
    into: 'places',
    options: record({}),
    codes: { refused: 'bad_map', tooLarge: 'map_too_large' },
    held: heldMap,
    reader: './mapChanges.js',
    // With a higher limit, V8 lets four times what is in use lie uncollected.
    memory: 1200,
    switchOn: switchOnMap,
    describe: describeMap,
  },
};

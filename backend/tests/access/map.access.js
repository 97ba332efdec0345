import { asPbf } from '#testing/streets/pbf.js';
import { townExtract } from '#testing/streets/town.js';
import { editorsOnly } from '../support/access.js';

const preview = () => ({
  path: '/editor/import/map?dry_run=1',
  form: { file: { name: 'town.osm.pbf', bytes: asPbf(townExtract()) } },
});

export default {
  'GET /map': [[404, 404, 404, 404]],
  'GET /map/about': [[200, 200, 200, 200]],
  'POST /editor/import/map': [editorsOnly(), preview],
};

import { editorsOnly } from '../support/access.js';

const FILES = {
  places: 'name_en,subcategory,lat,lng\nTest Pharmacy,pharmacy,25.3,51.5',
  'sim-offers': 'operator,kind,data_gb,validity_days,price_qar\nTestel,sim,5,7,60',
  embassies: 'country\nBV',
  'entry-rules': 'country,kind\nXX,unknown',
};

export default Object.fromEntries(
  Object.entries(FILES).flatMap(([collection, bytes]) => [
    [`POST /editor/import/${collection}`, [editorsOnly(), () => ({ form: { file: { name: 'file.csv', bytes } } })]],
    [`GET /editor/export/${collection}`, [editorsOnly()]],
  ]),
);

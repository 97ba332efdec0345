/** The best-known sights, by the ids of the starter places. */
const SIGHTS = {
  'da183e00-cd7e-5e36-a186-3ea286891470': require('../../../assets/drawings/islamic-art.svg'),
  '0be2bc6b-f2b4-5c4b-8c59-9fe533619da0': require('../../../assets/drawings/national-museum.svg'),
  '38897540-9419-542a-9457-58b726aa3459': require('../../../assets/drawings/souq-waqif.svg'),
  '84fc5944-e746-58e6-bd9b-4fd8f1a964ef': require('../../../assets/drawings/katara.svg'),
  'bf5a2638-da89-5007-b69a-eb132bcfb08a': require('../../../assets/drawings/pearl.svg'),
  '60270981-b42a-556b-9c3f-d50b3623de88': require('../../../assets/drawings/corniche.svg'),
  '4ed0bdc6-e073-502b-bc3e-8818b6aa12f5': require('../../../assets/drawings/aspire.svg'),
  '64de386e-9278-5092-8204-047652249b0d': require('../../../assets/drawings/zubarah.svg'),
  '041ba757-52c9-5a2f-9d76-ee28c020a0b0': require('../../../assets/drawings/inland-sea.svg'),
  '5e1c7c92-f65a-59b5-808a-aaf5df6d7600': require('../../../assets/drawings/fanar.svg'),
  '2f78f63c-6fc5-59b3-a202-e2c67d75fa90': require('../../../assets/drawings/state-mosque.svg'),
  '3643e8ce-8599-580b-9780-ad55023c26db': require('../../../assets/drawings/library.svg'),
};

/** By subcategory or section. None shows a real building. */
const COVERS = {
  stay: require('../../../assets/drawings/stay.svg'),
  health: require('../../../assets/drawings/health.svg'),
  shop: require('../../../assets/drawings/shop.svg'),
  transact: require('../../../assets/drawings/transact.svg'),
  relax: require('../../../assets/drawings/relax.svg'),
  eat: require('../../../assets/drawings/eat.svg'),
  enjoy: require('../../../assets/drawings/enjoy.svg'),
  discover: require('../../../assets/drawings/discover.svg'),
  desert: require('../../../assets/drawings/desert.svg'),
  outdoor: require('../../../assets/drawings/park.svg'),
  watersports: require('../../../assets/drawings/relax.svg'),
};

export const sightDrawing = ({ id }) => SIGHTS[id];
export const coverDrawing = (place) => sightDrawing(place) ?? COVERS[place.subcategory] ?? COVERS[place.section];

// A map in the database: its places are staged as any table's are, and its street pack is replaced with them.
import { aboutPack, replacePack } from '../streets/stored.js';
import { describeRecords, heldRecords } from './records.js';
import { switchOnRecords } from './staging.js';

export async function heldMap() {
  const { held, photos, links } = await heldRecords({ kind: 'places' });
  return { held, photos, links, heldTag: (await aboutPack())?.etag };
}

export async function switchOnMap({ pack, ...staged }) {
  if (pack) await replacePack(pack);
  await switchOnRecords(staged);
}

export function describeMap({ streets, ...report }) {
  const { drive_km, walk_km, street_names, districts, turn_restrictions } = streets;
  return [
    ...describeRecords(report),
    `streets: ${drive_km} km to drive, ${walk_km} km to walk, ${street_names} names, ${districts} districts, ${turn_restrictions} turn restrictions`,
    ...(streets.unchanged ? ['The street pack is the same already.'] : []),
  ];
}

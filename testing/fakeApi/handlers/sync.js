import { OWN_SECTIONS, PUBLIC_SECTIONS } from '#rules/sync/sections.js';

const page =
  (section) =>
  ({ state, user, query }) => {
    const reset = Boolean(query.since) && !state.ticks.includes(Number(query.since));
    const from = reset ? 0 : Number(query.since ?? 0);
    const changed = (table) =>
      Object.values(table[section] ?? {})
        .filter(({ row, tick }) => tick > from && row.user_id === user?.id)
        .map(({ row }) => row);
    return {
      items: changed(state.rows).filter((row) => row.released !== false),
      deleted: user || from ? changed(state.deletions).map(({ id }) => id) : [],
      cursor: String(state.ticks.at(-1)),
      more: false,
      ...(reset && { reset }),
    };
  };

export default Object.fromEntries([
  ...PUBLIC_SECTIONS.map((section) => [`guest GET /sync/${section}`, page(section)]),
  ...OWN_SECTIONS.map((section) => [`visitor GET /sync/${section}`, page(section)]),
]);

// Makes up extracts, in the form that `draftPack` takes.

/** `way(tags, points)` and `node(tags, point)` give ids. Ways that have a `[lat, lng]` in common meet there. */
export function createExtract() {
  const ids = new Map();
  const places = [null];
  const extract = { nodes: [], ways: [], relations: [], locate: (id) => places[id] };
  function idOf([lat, lng]) {
    const key = `${lat.toFixed(5)} ${lng.toFixed(5)}`;
    if (!ids.has(key)) ids.set(key, places.push({ lat, lng }) - 1);
    return ids.get(key);
  }
  return {
    extract,
    idOf,
    places,
    way: (tags, points) => extract.ways.push({ id: extract.ways.length + 1, tags, refs: points.map(idOf) }),
    node: (tags, point) => extract.nodes[extract.nodes.push({ id: idOf(point), tags }) - 1].id,
    /** `via` is a point, or a list of ways. */
    restrict(restriction, from, via, to) {
      const member = (role, type) => (ref) => ({ role, type, ref });
      const vias = via.ways ? via.ways.map(member('via', 'way')) : [member('via', 'node')(idOf(via))];
      const members = [member('from', 'way')(from), ...vias, member('to', 'way')(to)];
      extract.relations.push({ id: extract.relations.length + 1, tags: { type: 'restriction', restriction }, members });
    },
  };
}

// The graph of one mode: its moves, less banned turns and the roads that lead nowhere.
import { edgeCost, nodeOf } from '#rules/streets/ends.js';
import { MODES, read } from '#rules/streets/format.js';

/** A network that is not joined to the largest is kept, as an island's, if it has this share of its junctions. */
const ISLAND_SHARE = 0.1;

function allMoves(streets, mode) {
  const arcs = [];
  for (let shape = 0; shape < streets.roads.kmh.length; shape += 1) {
    const last = read(streets.roads.firstStop, shape + 1) - 1;
    for (let edge = read(streets.roads.firstStop, shape); edge < last; edge += 1) {
      const open = (streets.stops.open[edge] >> MODES[mode].shift) & 3;
      if (!open) continue;
      const [from, to, cost] = [nodeOf(streets, edge), nodeOf(streets, edge + 1), edgeCost(streets, mode, shape, edge)];
      if (open & 1) arcs.push({ from, to, cost, move: 2 * edge });
      if (open & 2) arcs.push({ from: to, to: from, cost, move: 2 * edge + 1 });
    }
  }
  return arcs;
}

function arcsBy(key, arcs, size) {
  const lists = new Array(size).fill(null);
  for (const arc of arcs) (lists[arc[key]] ??= []).push(arc);
  return lists;
}

/**
 * Each `{moves, only}` bans a run of moves or, with `only`, every other end to that run. Whoever has begun such a run
 * is at a copy of the junction, which lacks the banned exits. Adds the copies' arcs, and gives the number of nodes.
 */
function applyRestrictions(arcs, size, restrictions) {
  if (!restrictions.length) return size;
  const exits = arcsBy('from', arcs, size);
  const headOf = new Map(arcs.map(({ move, to }) => [move, to]));
  const banned = new Set();
  const copies = new Map();
  for (const { moves, only } of restrictions) {
    if (!moves.every((move) => headOf.has(move))) continue;
    const begun = moves.slice(0, -1);
    const last = moves[begun.length];
    for (const { move } of exits[headOf.get(begun[begun.length - 1])] ?? [])
      if ((move === last) !== only) banned.add([...begun, move].join());
    begun.forEach((_, index) => {
      const run = begun.slice(0, index + 1);
      if (!copies.has(run.join())) copies.set(run.join(), { run, node: size + copies.size });
    });
  }
  for (const { run, node } of copies.values()) {
    for (const arc of exits[headOf.get(run[run.length - 1])] ?? []) {
      const endings = [...run, arc.move].map((_, start, all) => all.slice(start).join());
      if (endings.some((ending) => banned.has(ending))) continue;
      const longest = endings.find((ending) => copies.has(ending));
      arcs.push({ ...arc, from: node, to: longest ? copies.get(longest).node : arc.to });
    }
  }
  for (const arc of arcs) if (arc.from < size) arc.to = copies.get(String(arc.move))?.node ?? arc.to;
  return size + copies.size;
}

/** For each node, the number of its large set of nodes that all reach each other, or 0. This is Kosaraju's method. */
function largeComponents(arcs, size) {
  const exits = arcsBy('from', arcs, size);
  const finished = [];
  const tried = new Int32Array(size).fill(-1);
  exits.forEach((around, root) => {
    if (!around || tried[root] >= 0) return;
    tried[root] = 0;
    for (const path = [root]; path.length;) {
      const node = path[path.length - 1];
      const next = exits[node]?.[tried[node]++]?.to;
      if (next === undefined) finished.push(path.pop());
      else if (tried[next] < 0) tried[path[path.push(next) - 1]] = 0;
    }
  });
  const entries = arcsBy('to', arcs, size);
  const component = new Int32Array(size);
  const sizes = [0];
  for (const root of finished.reverse()) {
    if (component[root]) continue;
    component[root] = sizes.length;
    const members = [root];
    for (let at = 0; at < members.length; at += 1) {
      for (const { from } of entries[members[at]] ?? []) {
        if (component[from]) continue;
        component[from] = sizes.length;
        members.push(from);
      }
    }
    sizes.push(members.length);
  }
  const least = Math.max(2, ISLAND_SHARE * sizes.reduce((a, b) => Math.max(a, b)));
  return component.map((number) => (sizes[number] >= least ? number : 0));
}

/** `{size, arcs, twoWay, copies}`, with the columns that say which moves meet copies. Closes the edges left out. */
export function graphOf(streets, mode, restrictions) {
  const { open } = streets.stops;
  const { shift } = MODES[mode];
  const all = allMoves(streets, mode);
  const size = applyRestrictions(all, open.length, restrictions);
  const component = largeComponents(all, size);
  const bitOf = (move) => 1 << (shift + (move & 1));
  open.forEach((bits, edge) => (open[edge] = bits & ~(3 << shift)));
  for (const { from, to, move } of all)
    if (component[to] && component[to] === component[from]) open[move >> 1] |= bitOf(move);
  const arcs = all.filter(({ to, move }) => component[to] && open[move >> 1] & bitOf(move));

  const inOrder = (test) => arcs.filter(test).sort((a, b) => a.move - b.move);
  const after = inOrder(({ from, to }) => from < open.length && to >= open.length);
  const before = inOrder(({ from }) => from >= open.length);
  const copies = {
    afterMove: after.map(({ move }) => move),
    afterNode: after.map(({ to }) => to),
    beforeMove: before.map(({ move }) => move),
    beforeNode: before.map(({ from }) => from),
  };
  return { size, arcs, twoWay: mode === 'walk', copies };
}

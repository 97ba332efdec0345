// Builds a contraction hierarchy. Nodes are taken out of the graph one by one, the least important first, and wherever
// a quickest way led through one, a shortcut takes its place. A node keeps the arcs that it had when it was taken out.
import FlatQueue from 'flatqueue';
import { SENSE } from '#rules/streets/format.js';

/** A search for a way round gives up after this many nodes. That may add a needless shortcut, but never a wrong one. */
const MOST_SETTLED = 400;
const NONE = 2 ** 30 - 1;

/** A node's link to a neighbour has a cost each way, and for each a node that it skips or, as `~move`, a real move. */
const newLink = (to) => ({ to, out: NONE, outVia: 0, in: NONE, inVia: 0, hops: 1 });

function createGraph(size) {
  const links = new Array(size).fill(null);
  function linkBetween(from, to) {
    links[from] ??= [];
    let link = links[from].find((one) => one.to === to);
    if (!link) links[from].push((link = newLink(to)));
    return link;
  }
  function join(from, to, cost, via, hops) {
    const there = linkBetween(from, to);
    if (cost >= there.out) return;
    const back = linkBetween(to, from);
    there.out = back.in = cost;
    there.outVia = back.inVia = via;
    there.hops = back.hops = hops;
  }
  return { links, join };
}

/** Gives `shortcutsFor(node)`: the `[link in, link out]` between which no other way is as quick. */
function createWitness(links, twoWay) {
  const costs = new Int32Array(links.length).fill(NONE);
  const wanted = new Uint8Array(links.length);
  const touched = [];
  const queue = new FlatQueue();

  function explore(source, skipped, limit, targets) {
    while (touched.length) costs[touched.pop()] = NONE;
    queue.clear();
    costs[source] = 0;
    touched.push(source);
    queue.push(source, 0);
    for (let settled = 0; queue.length && settled < MOST_SETTLED;) {
      const cost = queue.peekValue();
      const node = queue.pop();
      if (cost > costs[node]) continue;
      if (wanted[node] && --targets === 0) return;
      settled += 1;
      const around = links[node];
      for (let at = 0; at < around.length; at += 1) {
        const { to, out } = around[at];
        if (to === skipped || cost + out > limit || cost + out >= costs[to]) continue;
        if (costs[to] === NONE) touched.push(to);
        costs[to] = cost + out;
        queue.push(to, cost + out);
      }
    }
  }

  return (node) => {
    const shortcuts = [];
    links[node].forEach((from, index) => {
      if (from.in === NONE) return;
      const exits = links[node].filter((to, other) => to.out !== NONE && (twoWay ? other > index : other !== index));
      if (!exits.length) return;
      for (const { to } of exits) wanted[to] = 1;
      explore(from.to, node, from.in + Math.max(...exits.map(({ out }) => out)), exits.length);
      for (const exit of exits) {
        wanted[exit.to] = 0;
        if (costs[exit.to] > from.in + exit.out) shortcuts.push([from, exit]);
      }
    });
    return shortcuts;
  };
}

function columnsOf(links) {
  const columns = { first: [0], head: [], cost: [], via: [], sense: [] };
  links.forEach((around, node) => {
    function add(to, cost, via, sense) {
      columns.head.push(to - node);
      columns.cost.push(cost);
      columns.via.push(via < 0 ? (~via >> 1) - Math.max(node, to) : via - node);
      columns.sense.push(sense | (via >= 0 ? SENSE.SHORTCUT : ~via & 1 ? SENSE.BACKWARDS : 0));
    }
    for (const link of around?.sort((a, b) => a.to - b.to) ?? []) {
      // An arc names its move as it would be made upwards.
      const downVia = link.inVia < 0 ? link.inVia ^ 1 : link.inVia;
      const same = link.out === link.in && link.outVia === downVia;
      if (link.out !== NONE) add(link.to, link.out, link.outVia, same ? SENSE.UP | SENSE.DOWN : SENSE.UP);
      if (link.in !== NONE && !same) add(link.to, link.in, downVia, SENSE.DOWN);
    }
    columns.first.push(columns.head.length);
  });
  return columns;
}

/** The hierarchy's columns, from `[{from, to, cost, move}]`. Where every arc has its reverse, `twoWay` halves the work. */
export function contract({ size, arcs, twoWay }, onShare) {
  const { links, join } = createGraph(size);
  for (const { from, to, cost, move } of arcs) if (from !== to) join(from, to, cost, ~move, 1);
  const shortcutsFor = createWitness(links, twoWay);
  const depth = new Uint16Array(size);

  // Few shortcuts keep the pack small, and a shallow hierarchy keeps searches short.
  function importance(node, shortcuts) {
    let [removed, removedHops, addedHops] = [0, 0, 0];
    for (const link of links[node]) {
      const ways = twoWay ? 1 : (link.out !== NONE) + (link.in !== NONE);
      removed += ways;
      removedHops += ways * link.hops;
    }
    for (const [from, to] of shortcuts) addedHops += from.hops + to.hops;
    return removed ? depth[node] / 2 + (4 * shortcuts.length) / removed + addedHops / removedHops : 0;
  }

  const queue = new FlatQueue();
  links.forEach((around, node) => around && queue.push(node, importance(node, shortcutsFor(node))));
  const total = queue.length;
  while (queue.length) {
    const node = queue.pop();
    const shortcuts = shortcutsFor(node);
    const now = importance(node, shortcuts);
    if (now > queue.peekValue()) {
      queue.push(node, now);
      continue;
    }
    for (const { to } of links[node]) {
      links[to] = links[to].filter((link) => link.to !== node);
      depth[to] = Math.max(depth[to], depth[node] + 1);
    }
    for (const [from, to] of shortcuts) {
      join(from.to, to.to, from.in + to.out, node, from.hops + to.hops);
      if (twoWay) join(to.to, from.to, from.in + to.out, node, from.hops + to.hops);
    }
    if (queue.length % 1024 === 0) onShare(1 - queue.length / total);
  }
  return columnsOf(links);
}

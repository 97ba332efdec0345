import { MOST_SELECTED } from '@visitor-companion/rules/permit/desk.js';
import { WAITING_STATES } from '@visitor-companion/rules/permit/queue.js';
import { useState } from 'react';
import { readQueue } from '../permitsApi';

/** The undecided applications that are ticked, each as its row was then. They stay so across pages, filters and searches. */
export function useSelection() {
  const [items, setItems] = useState([]);
  const has = (item) => items.some(({ id }) => id === item.id);
  const drop = (ids) => setItems((now) => now.filter(({ id }) => !ids.includes(id)));

  /** Every page of the list for `params`, up to the limit. */
  async function selectAll(params) {
    const all = [];
    let cursor;
    do {
      const page = await readQueue({ ...params, cursor });
      all.push(...page.items);
      cursor = page.cursor;
    } while (cursor && all.length < MOST_SELECTED);
    setItems(all.slice(0, MOST_SELECTED));
  }

  return {
    items,
    has,
    offers: (item) => has(item) || (WAITING_STATES.includes(item.state) && items.length < MOST_SELECTED),
    toggle: (item) => (has(item) ? drop([item.id]) : setItems((now) => [...now, item])),
    selectAll,
    drop,
    clear: () => setItems([]),
  };
}

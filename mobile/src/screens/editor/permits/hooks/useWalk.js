// The order in which the editor steps through applications: the list as it was when they opened one of it, so that
// deciding one does not move the others. It is held here, and not in the address, which must not show a search.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { toastFailure } from '#services/feedback';
import { readQueue } from '../permitsApi';

let walk;

const extended = (earlier, { items, cursor }) => ({
  ...earlier,
  cursor,
  ids: [...earlier.ids, ...items.map(({ id }) => id)],
});

/** `page` is the queue's answer to `params`, and `skipped` the number of rows before it. */
export const startWalk = (params, page, skipped = 0) =>
  (walk = extended({ params, skipped, total: page.total, ids: [] }, page));

export const endWalk = () => void (walk = undefined);

/** The props of a Stepper for the application `id`. Opened by its address, it has its place among the first that wait. */
export function useWalk(id) {
  const navigation = useNavigation();
  const [known, setKnown] = useState(walk?.ids.includes(id) ? walk : undefined);
  useEffect(() => {
    const params = { state: 'waiting' };
    const start = (page) => setKnown(startWalk(params, page));
    // The page itself says so if the server cannot be reached.
    if (!known) readQueue(params).then(start, () => {});
  }, [known]);

  const at = known?.ids.indexOf(id) ?? -1;
  if (at < 0) return undefined;
  const open = (other) => other && navigation.replace('EditorPermit', { id: other });
  async function turnPage() {
    walk = extended(known, await readQueue({ ...known.params, cursor: known.cursor }));
    setKnown(walk);
    open(walk.ids[at + 1]);
  }
  const beyond = known.cursor ? () => turnPage().catch(toastFailure) : undefined;
  return {
    position: known.skipped + at + 1,
    total: Math.max(known.total, known.skipped + known.ids.length),
    previous: at > 0 ? () => open(known.ids[at - 1]) : undefined,
    next: at + 1 < known.ids.length ? () => open(known.ids[at + 1]) : beyond,
  };
}

import { skipToken, useQuery } from '@tanstack/react-query';
import { distanceKm } from '@visitor-companion/rules/common/geo.js';
import { useNow } from '#hooks/useNow';
import { useSession } from '#hooks/useSession';
import { saveChanges } from '#services/account';
import { update } from '#services/account/changes';
import { deviceFolder } from '#services/account/disk';
import { queryClient } from '#services/queryClient';
import { storedRecord } from '#services/storage/records';

const HERE = ['plate-here'];
/** A plate that was read in passing must not send help to a place that the visitor has left. */
const HOLDS = { ms: 30 * 60_000, km: 0.15 };

/**
 * The blue plates that the visitor typed: of the building that they are at (`here`), and of their stay (`ofStay`).
 * With no `stay` in a plan, the second is kept on the device.
 */
export function usePlates(stay, fix) {
  const name = `${deviceFolder(useSession().user)}/stay-plate`;
  const stored = storedRecord(name);
  const { data: kept } = useQuery({
    queryKey: [name],
    queryFn: () =>
      storedRecord(name)
        .read()
        .then((plate) => plate ?? null),
  });
  const { data: typed } = useQuery({ queryKey: HERE, queryFn: skipToken });
  const now = useNow();
  const moved = typed?.fix && fix && distanceKm(typed.fix, fix) > HOLDS.km;

  async function keepWithStay(plate) {
    if (stay) await saveChanges(update('stays', stay.id, plate));
    else queryClient.setQueryData([name], await stored.write(plate).then(() => plate));
  }

  return {
    here: typed && now - typed.at < HOLDS.ms && !moved ? typed.plate : undefined,
    ofStay: stay ?? kept,
    keepHere: (plate) => queryClient.setQueryData(HERE, { plate, fix, at: Date.now() }),
    keepWithStay,
  };
}

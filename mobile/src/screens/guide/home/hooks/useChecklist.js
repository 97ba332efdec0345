import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { entryReadiness, nightsBooked } from '@visitor-companion/rules/plan/readiness.js';
import { packsInUse } from '@visitor-companion/rules/sim/purchases.js';
import { useBookings } from '#hooks/useBookings';
import { useGuide } from '#hooks/useGuide';
import { usePurchases } from '#hooks/useKept';
import { useNationality } from '#hooks/useNationality';
import { usePermit } from '#hooks/usePermit';
import { t } from '#i18n';
import { localised } from '#i18n/format';
import { simName } from '#i18n/simOffers';
import { acceptStreets, heldPackQuery, newPackQuery } from '#services/streets';

function useEntry(visit) {
  const { items: rules, loading } = useGuide('entry-rules');
  const given = { rules, nationality: useNationality(), application: usePermit().permit };
  const { done, application, kind } = entryReadiness(visit, given);
  if (application) {
    const partly = application.state === 'approved' && !done;
    const state = t(`permit.states.${application.state}`);
    return { done, hint: t(partly ? 'today.before.partly' : 'today.before.application', { state }), to: ['Permit'] };
  }
  const hint = t(kind && !loading ? `entry.kinds.${kind}` : 'today.before.check');
  return { done, hint, to: [kind === 'permit' ? 'Permit' : 'EntryRule'] };
}

function useSim(visit) {
  const pack = packsInUse(usePurchases(), visit.start_date).find(({ firstDay }) => firstDay <= visit.end_date);
  return { done: Boolean(pack), hint: pack ? simName(pack.offers[0]) : t('today.before.findSim'), to: ['Connect'] };
}

function useHotel(visit) {
  const bookings = useBookings(visit.id);
  const { nights, booked } = nightsBooked(visit, bookings);
  const names = bookings.stays.map((stay) => localised(stay, 'name')).join(' · ');
  const done = booked === nights;
  return {
    done,
    hint: done
      ? names || t('today.before.noNights')
      : t(booked ? 'today.before.someNights' : 'today.before.addHotel', { nights, booked }),
    to: visit.id ? ['Bookings', { tripId: visit.id }] : ['Plan'],
  };
}

function useMap() {
  const { data: held = 'missing' } = useQuery(heldPackQuery);
  const { data: pack } = useQuery(newPackQuery);
  const state = held !== 'held' && pack ? pack.state : held;
  return {
    done: state === 'held' || state === 'none',
    hint: t(`today.before.maps.${state}`, { megabytes: Math.ceil(pack?.bytes / 1e6) }),
    to: ['Transit'],
    ...((state === 'offered' || state === 'failed') && { open: () => void acceptStreets() }),
  };
}

/** What there is to arrange before a visit: `[{name, done, hint, open}]`. */
export function useChecklist(visit) {
  const navigation = useNavigation();
  const rows = { entry: useEntry(visit), sim: useSim(visit), hotel: useHotel(visit), map: useMap() };
  return Object.entries(rows).map(([name, { to, ...row }]) => ({
    name,
    open: () => navigation.navigate(...to),
    ...row,
  }));
}

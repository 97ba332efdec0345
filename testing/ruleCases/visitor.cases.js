// Recipes for the permit, the trip plan, SIM advice and spending.
import { ANSWER_FIELDS } from '#rules/permit/answers.js';
import { QUEUE_FILTERS } from '#rules/permit/queue.js';
import { PERMIT_STATES } from '#rules/permit/states.js';
import { stopOf } from '#rules/plan/stops.js';
import { problemOf } from '#rules/plan/tidy/problem.js';
import { tariffsFrom } from '#rules/sim/lowerBound.js';
import { OFFER_ORDERS } from '#rules/sim/offers.js';
import { EXPENSE_CATEGORIES } from '#rules/spending/schemas.js';
import { randomDay } from '../planDays.js';
import { madeUpOffers } from '../simOracle.js';
import { setting } from './days.cases.js';
import {
  anyDate,
  below,
  day,
  fixed,
  id,
  language,
  many,
  minutes,
  oneOf,
  pick,
  place,
  PLACES,
  shaped,
  time,
  timestamp,
  TODAY,
  typed,
  upTo,
  words,
  yesOrNo,
} from './inputs.js';

const state = oneOf(...PERMIT_STATES);
const actor = oneOf('user', 'editor');
const filter = oneOf(...Object.keys(QUEUE_FILTERS));
const answers = shaped({
  one_name: yesOrNo,
  given_names: words,
  surname: words,
  date_of_birth: typed('date'),
  passport_expiry: anyDate,
  arrival_date: day,
  departure_date: day,
});
const application = () => ({
  ...answers(),
  id: id(),
  reference: id(),
  state: state(),
  created_at: timestamp(),
  submitted_version: 2,
  companions: [{ ...answers(), id: id(), permit_number: pick([null, 'P1']) }],
  events: [{ id: id(), kind: pick(['question', 'correction']), fields: ['surname'] }],
});
const path = oneOf('surname', 'ticket', 'companions.0.passport_expiry', 'companions.0.portrait');
const documents = many(
  shaped({ id, application_id: fixed('first'), kind: oneOf('ticket', 'booking'), created_at: timestamp }),
);
const bytesOf = (text) => Uint8Array.from([...text].map((letter) => letter.charCodeAt(0)));

const placesById = fixed(new Map(PLACES.map((one) => [one.id, one])));
const tripId = fixed('trip');
const trip = shaped({ id, start_date: fixed(TODAY), end_date: day });
const item = shaped({
  id,
  trip_id: tripId,
  day,
  position: upTo(5),
  place_id: () => pick([null, place().id]),
  note: words,
  time: () => pick([null, time()]),
  stay_minutes: oneOf(null, 45),
});
const items = many(item, 20);
const stop = () => stopOf(item(), placesById());
const stops = () => randomDay(below(1e6), { free: 2 + below(5), timed: below(3), notes: below(2) });
const problem = () => problemOf(stops());
const clock = shaped({ free: minutes, ready: minutes });
const context = shaped({ trip, today: day });
const withOrder = (rule, given = problem()) =>
  rule(
    given,
    given.nodes.map((_, index) => index),
  );
const withIds = (rule, given = items()) => rule(given, given.map((one) => one.id).sort());

const OFFERS = madeUpOffers(24, 104_729).map((one) => ({ ...one, checked_on: '2026-12-11' }));
const offers = fixed(OFFERS);
const offer = oneOf(...OFFERS);
const need = shaped({ days: upTo(90), gb: () => below(400) / 10, arrived: yesOrNo, steady: yesOrNo });
const packs = () =>
  many(() => ({ cost: 1 + below(999), days: 1 + below(30), data: 1 + below(50) }))()
    .map((pack) => ({ ...pack, gives: [pack.days, pack.data] }))
    .sort((a, b) => a.cost - b.cost);
const amounts = () => [1 + below(60), below(99)];
const caller = shaped({ gb: upTo(20), local_minutes: upTo(99), owned: many(oneOf('Alpha', 'Beta'), 2) });
const bundle = shaped({
  total_qar: oneOf('100.00', '125.00'),
  sim_fee_qar: oneOf('0.00', '25.00'),
  packs: () => [offer()],
});
const wanted = shaped({ days: upTo(60), data: upTo(99) });

const currency = oneOf('QAR', 'USD', 'JPY', 'KWD');
const amount = () => String(below(1e6) / pick([1, 100, 1000]));
const expense = shaped({
  id,
  amount,
  currency,
  rate_to_qar: amount,
  category: oneOf(...EXPENSE_CATEGORIES),
  spent_on: day,
  created_at: () => pick([undefined, timestamp()]),
  sim_offer_id: id,
  sim_terms: offer,
});
const expenses = many(expense, 30);

export default {
  'permit/answers.js': {
    answersOf: [application],
    differingFields: [answers, answers],
    answersToReuse: [application],
    fullName: [answers],
    ...Object.fromEntries(['asCompanion', 'draftOf'].map((name) => [name, [application]])),
    isSameDraft: [application, application],
    draftFor: [() => [application(), application()]],
  },
  'permit/document.js': {
    newReference: [fixed(below)],
    pdfPath: [application],
    pdfFileName: [application],
    pdfFault: [() => bytesOf(pick(['%PDF-', 'PK']) + ' '.repeat(below(20_000)) + pick(['%%EOF', '']))],
  },
  'permit/passportLines.js': {
    readPassportLines: [typed('passport'), day],
    readLinePair: (read) => read(undefined, 'L898902C36SWE7408122F1204159', day()),
  },
  'permit/queue.js': {
    usualOrder: [filter],
    joinCursor: [timestamp, id],
    splitCursor: [() => `${timestamp()}_${id()}`],
    readSelection: [shaped({ state: filter, q: words })],
    filterCounts: [many(shaped({ state, total: upTo(99) }))],
    imminentDays: [application, day],
    exportRows: [application],
    exportFileName: [filter, day],
  },
  'permit/schemas.js': {
    earliestExpiry: [anyDate],
    travellerFaults: [many(application), day],
    applicationFaults: [application, day],
  },
  'permit/travellers.js': {
    ...Object.fromEntries(['travellersOf', 'outcomeOf', 'pathsOf'].map((name) => [name, [application]])),
    travellersWith: [application, oneOf('approved', undefined)],
    pathOf: [upTo(3), oneOf(...ANSWER_FIELDS)],
    splitPath: [path],
    withValues: [application, oneOf(0, 1), answers],
    withOutcome: [() => ({ ...application(), id: 'first' }), fixed('first'), fixed({ reason_rejected: 'No' })],
    slotOf: [application, path],
    documentsByPath: [() => ({ ...application(), id: 'first' }), documents],
    handedIn: [application, documents],
  },
  'permit/corrections.js': {
    eventKind: [shaped({ from_state: state, to_state: state })],
    ...Object.fromEntries(['openPaths', 'openQuestions', 'attentionOf'].map((name) => [name, [application]])),
    valueAt: [application, path, documents],
    tryCorrection: [
      application,
      shaped({ changes: many(shaped({ field: path, value: words })) }),
      shaped({ documents, today: day }),
    ],
  },
  'permit/familyWizard.js': {
    shownTravellers: [application, shaped({ typing: answers })],
    newerFamilyTyping: [shaped({ typing: answers, seen: application }), application],
    splitFamilyTyping: [application, shaped({ typing: answers })],
    faultList: [() => ({ [path()]: 'required' }), many(answers)],
    knownTravellers: [many(() => ({ ...application(), submitted_at: timestamp() })), many(answers)],
  },
  'permit/trip.js': {
    tripOfPermit: [() => ({ ...application(), companions: [], permit_number: 'P1', date_of_birth: day() })],
    stayOfPermit: [shaped({ stay_address: () => place().name_en }), fixed(PLACES)],
  },
  'permit/merge.js': {
    mergeEdit: [application, shaped({ surname: words, was: answers, age_ms: upTo(9000) }), upTo(99_000)],
  },
  'sync/files.js': Object.fromEntries(
    ['fileType', 'fileFault'].map((name) => [name, [() => bytesOf(pick(['%PDF-', '\xff\xd8\xff', 'PK']))]]),
  ),
  'permit/standing.js': {
    lastRefused: [many(application)],
    stageOf: [application, day],
    inOrder: [many(application), day],
    standingApplication: [many(application), day],
  },
  'permit/states.js': {
    isOpen: [state],
    canCorrect: [application],
    canMove: [state, state, actor],
    nextStates: [state, actor],
    isRepeatedSubmit: [application, upTo(3)],
  },
  'permit/wizard.js': {
    shownAnswers: [application, shaped({ surname: words })],
    faultsOf: [many(answers), day],
    splitTyping: [answers],
    newerTyping: [shaped({ typing: answers, seen: answers }), application],
    withOneName: [answers, oneOf(true, false)],
    pastedDate: [anyDate],
    machineSpelling: [words],
  },
  'plan/days.js': {
    byDayAndPosition: [item, item],
    itemsOf: [items, tripId],
    savedOf: [many(shaped({ id, trip_id: tripId, day: oneOf(null, TODAY), position: upTo(5) })), tripId],
    ownPlace: [() => ({ ...item(), ...pick([{}, place()]) })],
    itemsOn: [items, tripId, day],
    itemsOutside: [trip, items],
    countsByDay: [items],
    plannedFrom: [trip, items],
    shiftToFit: [trip, items],
    placeFields: [place],
    wordsOf: [item, () => pick([undefined, place()]), language],
  },
  'plan/order.js': {
    byPosition: [item, item],
    nextPosition: [items],
    reorder: withIds,
    idsWith: [items, id, upTo(5)],
    slotFor: [items, time],
    slotAfterRetiming: [items, upTo(3), time],
    idsByTime: [items],
  },
  'plan/stops.js': {
    stopOf: [item, placesById],
    stopsOf: [items, placesById],
    clockAtStart: [() => setting().frame],
    legTo: [place, shaped({ place }), setting],
    scheduleOf: [stops, setting],
    routeLength: [stops, setting],
    earliestAt: [stop, clock, upTo(60)],
    clockAfter: [stop, clock, upTo(60)],
  },
  'plan/suggestions.js': { suggestPlaces: [many(place, 99), day, () => new Set([place().id])] },
  'plan/tidy/exact.js': { shortestOrder: [problem, fixed(Infinity)] },
  'plan/tidy/index.js': { tidyDay: [stops, setting, oneOf(0, 8)] },
  'plan/tidy/local.js': { improved: withOrder, builtUp: (build, given = problem()) => build(given, given.free) },
  'plan/tidy/problem.js': {
    problemOf: [stops],
    visit: [() => pick(problem().nodes), clock, upTo(20)],
    homeward: [problem, fixed(0), clock],
    lengthOf: withOrder,
  },
  'plan/trips.js': {
    byStart: [trip, trip],
    isTripDay: [trip, day],
    tripLength: [trip],
    tripDays: [trip],
    currentTrip: [many(trip), day],
    openingDay: [trip, day],
  },
  'plan/warnings.js': {
    hoursWarning: [stop, context],
    timingFaults: [many(stop)],
    dayWarnings: [many(stop), context],
  },
  'sim/advice.js': {
    cheapestSimPlans: [offers, need],
    cheapestBundle: [offers, need],
    summariseBundle: [shaped({ packs: many(offer) })],
  },
  'sim/activationCode.js': {
    readActivationCode: [oneOf('Yours: LPA:1$rsp.example.test$AB-12.', '1$a.test$$1.2$1', 'LPA:')],
  },
  'sim/cover.js': { cheapestCover: [packs, wanted], undominated: [packs] },
  'sim/coverMany.js': { cheapestCoverOfMany: [packs, amounts] },
  'sim/group.js': { groupAdvice: [offers, shaped({ days: upTo(30), people: () => [caller(), caller()] })] },
  'sim/reasons.js': {
    gapBetween: [amount, amount],
    whyItWins: [() => [bundle(), bundle()]],
    nextOneUp: [offers, need, bundle],
    ownPriceInQar: [shaped({ amount, rate_to_qar: amount, per: oneOf('day', 'trip') }), shaped({ days: upTo(30) })],
  },
  'sim/setUp.js': { whatPhoneTakes: [shaped({ eid: oneOf('yes', 'no', null), locked: oneOf('yes', 'no', null) })] },
  'sim/shops.js': {
    shopsFor: [shaped({ operator: fixed('Alpha'), place_ids: () => [place().id] }), fixed(PLACES), place],
  },
  'sim/tariff.js': { worth: [amounts, amounts], tightestTariff: [packs, amounts] },
  'sim/topUp.js': {
    dataOutlook: [
      offers,
      shaped({
        run: shaped({ firstDay: fixed(TODAY), lastDay: day, offers: () => [offer()] }),
        reading: shaped({ gb: upTo(9), on: day }),
        lastDay: day,
        mbPerDay: upTo(2000),
      }),
    ],
  },
  'sim/lowerBound.js': {
    tightestTariff: [packs, wanted],
    tariffsFrom: [packs],
    lowerBound: [() => tariffsFrom(packs())[0], upTo(60), upTo(99)],
  },
  'sim/need.js': {
    mbPerDayOf: [shaped({ maps: upTo(5), calls: upTo(5) })],
    gbFor: [upTo(365), upTo(9000)],
    stayAhead: [shaped({ trip, permit: application }), day],
  },
  'sim/offers.js': {
    ...Object.fromEntries(
      ['isOnSale', 'dataOf', 'simKey', 'hasSimFee', 'priceWithSim', 'pricePerDay', 'pricePerGb'].map((name) => [
        name,
        [offer],
      ]),
    ),
    withOwnedSims: [offer, many(oneOf('Alpha', 'Beta'), 2)],
    isStale: [offer, day],
    toDirhams: [amount],
    toQar: [upTo(1e6)],
    coversTrip: [offer, shaped({ days: upTo(10), gb: upTo(5), arrived: yesOrNo })],
    sortOffers: [offers, oneOf(...OFFER_ORDERS)],
    filterOffers: [offers, shaped({ kind: oneOf(null, 'esim'), covering: need })],
    groupBySim: [many(offer)],
  },
  'sim/purchases.js': { termsOf: [offer], ownedSims: [expenses], packsInUse: [expenses, day] },
  'spending/currencies.js': {
    decimalsOf: [currency],
    fitsCurrency: [amount, currency],
    withCurrencyDecimals: [amount, currency],
  },
  'spending/log.js': {
    newestFirst: [expenses],
    isFarDate: [anyDate, day],
    currenciesUsed: [expenses],
    lastRate: [expenses, currency],
  },
  'spending/schemas.js': {
    readingsOf: [
      shaped({ amount: oneOf('1,250', '1.250', '9'), currency, rate_to_qar: typed('amount') }),
      oneOf('amount', 'rate_to_qar'),
    ],
  },
  'spending/totals.js': { expenseInQar: [expense], spendingSummary: [expenses], spendingTotals: [expenses] },
  'spending/typedNumber.js': { readTypedNumber: [typed('amount'), shaped({ decimals: upTo(4) })] },
};

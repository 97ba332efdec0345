// The times of one pattern. A profile is `{arrivals, departures}`, in seconds after a trip's start, and many trips
// share one. A trip is `{start, profile}`. `trips` has a list for each day of the week, in which none overtakes another.
import { FRIDAY, SATURDAY, WORKING_DAYS } from './days.js';
import { readNumbers, writeNumbers } from './numbers.js';

// Three lists are always stored: Tuesday's, which stands for the working days, Friday's and Saturday's. Each working
// day that differs follows them, after its number.
const TUESDAY = 2;

/** Each run between two stops is doubled; an odd number means that the wait at the stop follows it. */
function writeProfile({ arrivals, departures }, unit, numbers) {
  for (let position = 1; position < arrivals.length; position += 1) {
    const run = (arrivals[position] - departures[position - 1]) / unit;
    const dwell = (departures[position] - arrivals[position]) / unit;
    if (dwell) numbers.push(2 * run + 1, dwell);
    else numbers.push(2 * run);
  }
}

/** A day's trips as runs of `[gap, profile, repeats]`, so that a regular headway takes a few characters. */
function writeDay(trips, unit, indexOf) {
  const runs = [];
  trips.forEach(({ start, profile }, index) => {
    const gap = (start - (index ? trips[index - 1].start : 0)) / unit;
    const last = runs[runs.length - 1];
    if (last?.[0] === gap && last[1] === indexOf.get(profile)) last[2] += 1;
    else runs.push([gap, indexOf.get(profile), 0]);
  });
  const numbers = runs.flatMap(([gap, profile, repeats]) =>
    repeats ? [gap, 2 * profile + 1, repeats] : [gap, 2 * profile],
  );
  return writeNumbers([runs.length].concat(numbers));
}

export function writeTimes(trips) {
  const all = trips.flat();
  const profiles = [...new Set(all.map(({ profile }) => profile))];
  const indexOf = new Map(profiles.map((profile, index) => [profile, index]));
  const onTheMinute = (seconds) => seconds % 60 === 0;
  const inMinutes =
    all.every(({ start }) => onTheMinute(start)) &&
    profiles.every(({ arrivals, departures }) => arrivals.every(onTheMinute) && departures.every(onTheMinute));
  const unit = inMinutes ? 60 : 1;

  const numbers = [unit, profiles.length];
  for (const profile of profiles) writeProfile(profile, unit, numbers);
  const days = trips.map((ofDay) => writeDay(ofDay, unit, indexOf));
  const differing = WORKING_DAYS.filter((day) => days[day] !== days[TUESDAY]).map(
    (day) => writeNumbers([day]) + days[day],
  );
  return [writeNumbers(numbers), days[TUESDAY], days[FRIDAY], days[SATURDAY], ...differing].join('');
}

export function readTimes(text, stopCount) {
  const numbers = readNumbers(text);
  let at = 0;
  const unit = numbers[at++];

  const profiles = [];
  for (let left = numbers[at++]; left > 0; left -= 1) {
    const arrivals = [0];
    const departures = [0];
    for (let position = 1, time = 0; position < stopCount; position += 1) {
      const run = numbers[at++];
      arrivals.push((time += (run >> 1) * unit));
      departures.push(run & 1 ? (time += numbers[at++] * unit) : time);
    }
    profiles.push({ arrivals, departures });
  }

  function readDay() {
    const ofDay = [];
    for (let left = numbers[at++], start = 0; left > 0; left -= 1) {
      const gap = numbers[at++] * unit;
      const choice = numbers[at++];
      const profile = profiles[choice >> 1];
      for (let repeats = choice & 1 ? numbers[at++] : 0; repeats >= 0; repeats -= 1) {
        ofDay.push({ start: (start += gap), profile });
      }
    }
    return ofDay;
  }

  const usual = readDay();
  const trips = [usual, usual, usual, usual, usual, readDay(), readDay()];
  while (at < numbers.length) {
    const day = numbers[at++];
    trips[day] = readDay();
  }
  return trips;
}

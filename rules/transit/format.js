// What the writer and the reader of a timetable agree on. docs/transit.md describes the items.
export const FORMAT = 1;

/** Positions are kept to about a metre. */
export const DEGREE = 100_000;

/** Bits of a pattern's `limits`, which has a number for each of its stops. */
export const NO_BOARDING = 1;
export const NO_ALIGHTING = 2;

/** In place of a transfer's seconds: the change may not be made. */
export const FORBIDDEN = -1;

export const headId = (feed) => `${feed}/head`;

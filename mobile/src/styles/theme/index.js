import palette from './colours.json';

/** A tone is `{solid, tint, text}`: `text` is the shade to write in, on `tint` or on white. */
export const { colours, tones } = palette;
export { radius, shadow, size, space } from './scale';
export { type } from './typography';

import { fileTypeFromBuffer } from 'file-type';

const ACCEPTED = ['image/jpeg', 'image/png', 'image/webp'];

/** Ask before sharp sees the file, since sharp would also accept and render an SVG. */
export const isPhoto = async (bytes) => ACCEPTED.includes((await fileTypeFromBuffer(bytes))?.mime);

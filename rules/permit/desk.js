// What editors send when they work on many applications, and what they keep for themselves.
import { id, list, record, text } from '../common/fields.js';

export const MOST_SELECTED = 500;
export const MOST_DROPPED = 500;
export const MOST_PAGES = 20;
export const MOST_REASONS = 100;
/** The server streams a zip, but the console holds it whole before it is saved. */
export const ARCHIVE_MEGABYTES = 1000;
export const ARCHIVE_TYPE = 'application/zip';

export const selectedSchema = record({ ids: list(id().required(), MOST_SELECTED).min(1).required() });

export const editorNoteSchema = record({ text: text(2000).required() });
export const savedReasonSchema = record({ text_en: text(2000).required(), text_ar: text(2000).required() });

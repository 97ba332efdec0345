import { ENTRY_KINDS } from '@visitor-companion/rules/entry/rule.js';
import { PLACE_SECTIONS } from '@visitor-companion/rules/places/sections.js';
import { t } from '#i18n';

export const fieldLabel = (field) => t(`editor.fields.${field}`);

/** A hint written for the field in this collection, or else for every field of that name. */
export const fieldHint = (collection, field) =>
  t([`editor.hints.${collection}.${field}`, `editor.hints.${field}`], { defaultValue: '' }) || undefined;

export function choiceLabel(field, value) {
  if (field === 'section') return t(`sections.${value}`);
  if (field === 'kind' && ENTRY_KINDS.includes(value)) return t(`entry.kinds.${value}`);
  return field === 'subcategory' ? t(`subcategories.${value}`) : t(`editor.choices.${value}`);
}

export const filterLabel = (name) =>
  PLACE_SECTIONS.includes(name) ? t(`sections.${name}`) : t([`editor.filters.${name}`, `entry.kinds.${name}`]);

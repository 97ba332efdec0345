import { t } from '#i18n';
import { countryName } from '#i18n/countries';
import { formatDate, localised } from '#i18n/format';
import { checkedColumn, phoneColumn } from './columns';

export const embassies = {
  nameOf: (embassy) => countryName(embassy.country),
  columns: [{ field: 'address', flex: 2 }, phoneColumn('phone'), phoneColumn('emergency_phone')],
  groups: {
    about: [['country'], ['address', 'address_ar'], ['hours']],
    position: [['lat', 'lng'], ['approximate']],
    contact: [
      ['phone', 'emergency_phone'],
      ['email', 'url'],
    ],
  },
};

export const entryRules = {
  nameOf: (rule) => countryName(rule.country),
  copies: true,
  dated: true,
  columns: [
    { field: 'kind', value: (rule) => t(`entry.kinds.${rule.kind}`), flex: 2 },
    { field: 'max_days' },
    checkedColumn,
  ],
  groups: {
    about: [
      ['country', 'kind'],
      ['max_days', 'extension_days', 'fee_qar'],
      ['bring', 'bring_ar'],
      ['note', 'note_ar'],
    ],
  },
  inputs: { source_date: () => ({ clearable: true }) },
};

export const rides = {
  nameOf: (provider) => localised(provider, 'name'),
  columns: [
    { field: 'deep_link_template', value: (ride) => ride.deep_link_template?.split('?')[0] },
    { field: 'order' },
  ],
  groups: {
    about: [['name', 'name_ar'], ['order']],
    links: [['deep_link_template'], ['store_url'], ['store_url_ios', 'store_url_android']],
  },
};

export const emergency = {
  nameOf: (service) => t(`calls.${service.kind}`),
  fixed: true,
  columns: [
    phoneColumn('number'),
    { field: 'station_place_ids', value: (service) => service.station_place_ids.length },
    checkedColumn,
  ],
  groups: { about: [['kind'], ['number'], ['station_place_ids']] },
  inputs: { kind: () => ({ hidden: true }) },
};

export const notes = {
  nameOf: (note) => t(`editor.notes.${note.key}`, { defaultValue: note.key }),
  columns: [{ field: 'text', value: (note) => localised(note, 'text'), flex: 3 }, phoneColumn('phone')],
  groups: { about: [['key'], ['text_en', 'text_ar']], contact: [['phone', 'url']] },
};

export const holidays = {
  nameOf: (holiday) => localised(holiday, 'name'),
  copies: true,
  columns: [
    ...['start_date', 'end_date'].map((field) => ({ field, value: (holiday) => formatDate(holiday[field]) })),
    { field: 'active', value: ({ expected }) => t(expected ? 'editor.states.expected' : 'editor.states.confirmed') },
  ],
  groups: { about: [['kind'], ['name_en', 'name_ar'], ['start_date', 'end_date'], ['expected']] },
};

export const helpGuides = {
  nameOf: (guide) => localised(guide, 'title'),
  copies: true,
  dated: true,
  columns: [{ field: 'steps', value: (guide) => guide.steps.length }, { field: 'order' }, checkedColumn],
  groups: { about: [['title_en', 'title_ar'], ['keywords'], ['order']], steps: [['steps']] },
};

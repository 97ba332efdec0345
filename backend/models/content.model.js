import { defineModel } from '../database/models.js';
import { BOOLEAN, DATE, DECIMAL, DOUBLE, INSTANT, INTEGER, JSONB, synced, TEXT, TEXTS, UUIDS } from './columns.js';

const sourced = (columns) => synced({ ...columns, source: TEXT, checked_on: DATE });

export const Place = defineModel(
  'places',
  sourced({
    section: TEXT,
    subcategory: TEXT,
    name_en: TEXT,
    name_ar: TEXT,
    description: TEXT,
    description_ar: TEXT,
    address: TEXT,
    address_ar: TEXT,
    lat: DOUBLE,
    lng: DOUBLE,
    approximate: BOOLEAN,
    phone: TEXT,
    url: TEXT,
    booking_url: TEXT,
    open_24_7: BOOLEAN,
    hours: JSONB,
    special_hours: JSONB,
    photos: TEXTS,
    emergency_care: TEXT,
    urgent_care: TEXT,
    well_known: BOOLEAN,
    fame: INTEGER,
    visit_minutes: INTEGER,
    outdoor: BOOLEAN,
    no_road: BOOLEAN,
    active: BOOLEAN,
  }),
);

export const EmergencyService = defineModel(
  'emergency_services',
  sourced({ kind: TEXT, number: TEXT, station_place_ids: UUIDS }),
);

export const RideProvider = defineModel(
  'ride_providers',
  sourced({
    name: TEXT,
    name_ar: TEXT,
    deep_link_template: TEXT,
    store_url: TEXT,
    store_url_ios: TEXT,
    store_url_android: TEXT,
    order: INTEGER,
  }),
);

export const SimOffer = defineModel(
  'sim_offers',
  sourced({
    operator: TEXT,
    name: TEXT,
    kind: TEXT,
    data_gb: DOUBLE,
    validity_days: INTEGER,
    price_qar: DECIMAL,
    sim_fee_qar: DECIMAL,
    local_minutes: INTEGER,
    international_minutes: INTEGER,
    abroad_only: BOOLEAN,
    where_to_buy: TEXT,
    where_to_buy_ar: TEXT,
    url: TEXT,
    place_ids: UUIDS,
    active: BOOLEAN,
  }),
);

export const OfficialUpdate = defineModel(
  'official_updates',
  synced({
    title_en: TEXT,
    title_ar: TEXT,
    body: TEXT,
    body_ar: TEXT,
    published_at: INSTANT,
    pinned: BOOLEAN,
    urgent: BOOLEAN,
    ends_at: INSTANT,
    withdrawn: BOOLEAN,
    released: BOOLEAN,
    source: TEXT,
  }),
);

export const Embassy = defineModel(
  'embassies',
  sourced({
    country: TEXT,
    address: TEXT,
    address_ar: TEXT,
    lat: DOUBLE,
    lng: DOUBLE,
    approximate: BOOLEAN,
    phone: TEXT,
    emergency_phone: TEXT,
    email: TEXT,
    url: TEXT,
    hours: TEXT,
  }),
);

export const EntryRule = defineModel(
  'entry_rules',
  sourced({
    country: TEXT,
    kind: TEXT,
    max_days: INTEGER,
    extension_days: INTEGER,
    fee_qar: DECIMAL,
    bring: TEXT,
    bring_ar: TEXT,
    note: TEXT,
    note_ar: TEXT,
    url: TEXT,
    source_date: DATE,
  }),
);

export const Note = defineModel('notes', sourced({ key: TEXT, text_en: TEXT, text_ar: TEXT, url: TEXT, phone: TEXT }));

export const Holiday = defineModel(
  'holidays',
  sourced({ kind: TEXT, name_en: TEXT, name_ar: TEXT, start_date: DATE, end_date: DATE, expected: BOOLEAN }),
);

export const HelpGuide = defineModel(
  'help_guides',
  sourced({ title_en: TEXT, title_ar: TEXT, keywords: TEXT, order: INTEGER, steps: JSONB, url: TEXT }),
);

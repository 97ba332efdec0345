/** The wizard's steps before the review, each with its answers. */
export const STEP_FIELDS = {
  personal: ['given_names', 'surname', 'date_of_birth', 'nationality'],
  passport: ['passport_number', 'passport_expiry'],
  travel: ['arrival_date', 'departure_date', 'stay_address'],
};

export const STEPS = [...Object.keys(STEP_FIELDS), 'review'];
export const ANSWER_FIELDS = Object.values(STEP_FIELDS).flat();

export const answersOf = (application, fields = ANSWER_FIELDS) =>
  Object.fromEntries(fields.map((field) => [field, application?.[field] ?? null]));

export const differingFields = (a, b) => ANSWER_FIELDS.filter((field) => (a[field] ?? null) !== (b[field] ?? null));

/** What "Apply again" starts from. After an approval the next trip is another, so its dates and address are left out. */
export const answersToReuse = (earlier) =>
  answersOf(earlier, earlier.state === 'approved' ? [...STEP_FIELDS.personal, ...STEP_FIELDS.passport] : undefined);

export const fullName = ({ given_names, surname }) => [given_names, surname].filter(Boolean).join(' ');

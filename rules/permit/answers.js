/** The wizard's steps before the review, each with its answers. */
export const STEP_FIELDS = {
  personal: ['given_names', 'surname', 'date_of_birth', 'nationality'],
  passport: ['passport_number', 'passport_expiry'],
  travel: ['arrival_date', 'departure_date', 'stay_address'],
};

export const STEPS = [...Object.keys(STEP_FIELDS), 'review'];
export const ANSWER_FIELDS = Object.values(STEP_FIELDS).flat();
export const PERSON_FIELDS = [...STEP_FIELDS.personal, ...STEP_FIELDS.passport];

export const answersOf = (application, fields = ANSWER_FIELDS) =>
  Object.fromEntries(fields.map((field) => [field, application?.[field] ?? null]));

export const differingFields = (a, b) => ANSWER_FIELDS.filter((field) => (a[field] ?? null) !== (b[field] ?? null));

export const asCompanion = (person) => ({ id: person.id, ...answersOf(person, PERSON_FIELDS) });

/** All that a visitor writes in a draft. */
export const draftOf = (application) => ({
  ...answersOf(application),
  companions: (application.companions ?? []).map(asCompanion),
});

export const isSameDraft = (a, b) => JSON.stringify(draftOf(a)) === JSON.stringify(draftOf(b));

/** What "Apply again" starts from. After an approval the next trip is another, so its dates and address are left out. */
export const answersToReuse = (earlier) => ({
  ...answersOf(earlier, earlier.state === 'approved' ? PERSON_FIELDS : undefined),
  companions: draftOf(earlier).companions,
});

/** A draft for some of an application's travellers, on the same journey. The first becomes the applicant. */
export const draftFor = ([first, ...others]) => draftOf({ ...first, companions: others });

export const fullName = ({ given_names, surname }) => [given_names, surname].filter(Boolean).join(' ');

import { v4 as uuid } from 'uuid';
import { travellersOf } from '#rules/permit/travellers.js';
import { aDraft, inDays } from './samples.js';

/** A whole one-page PDF that shows `words`, as a file for a multipart `form`. */
export function aPdf(words = 'Specimen permit') {
  const page = `BT /F1 20 Tf 40 520 Td (${words.replaceAll('\n', ') Tj 0 -30 Td (')}) Tj ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 420 595]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${page.length}>>\nstream\n${page}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let file = '%PDF-1.4\n';
  let table = 'xref\n0 6\n0000000000 65535 f \n';
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  file += `${table}trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${file.length}\n%%EOF\n`;
  return { name: 'permit.pdf', bytes: new TextEncoder().encode(file) };
}

export const REJECTION = 'The stay address could not be confirmed.';

/** A number and a PDF that no other application has. */
export function aPermitFor(id) {
  const number = `SPECIMEN-${id.slice(-10).toUpperCase()}`;
  return { permit_number: number, pdf: aPdf(`Specimen permit ${number}`) };
}

/** The same, with a PDF that names its traveller as an issued permit does. */
export function anIssuedPermit({ id, given_names, surname, passport_number }) {
  const { permit_number } = aPermitFor(id);
  const lines = [
    'Specimen',
    `Permit No: ${permit_number}`,
    `${given_names} ${surname}`,
    `Passport: ${passport_number}`,
  ];
  return { permit_number, pdf: { ...aPdf(lines.join('\n')), name: `${permit_number}.pdf` } };
}

/** An editor's "Set status", with all that the state needs. */
export function setStatus(editor, id, state, more) {
  const path = `/editor/permits/${id}/status`;
  if (state === 'approved') return editor.post(path, undefined, { form: { state, ...aPermitFor(id), ...more } });
  return editor.post(path, { state, ...(state === 'rejected' && { reason_rejected: REJECTION }), ...more });
}

export const replacePdf = (editor, id, form) => editor.put(`/editor/permits/${id}/pdf`, undefined, { form });

/** Three made-up companions for `aDraft`'s applicant: `anApplication(state, owner, editor, aFamily())`. */
export const aFamily = () => ({
  companions: [
    ['Lars', '1972-03-04', 'SP0000002'],
    ['Elsa', '2012-06-21', 'SP0000003'],
    ['Nils', '2016-11-30', 'SP0000004'],
  ].map(([given_names, date_of_birth, passport_number]) => ({
    id: uuid(),
    given_names,
    surname: 'Eriksson',
    date_of_birth,
    nationality: 'SE',
    passport_number,
    passport_expiry: inDays(800),
  })),
});

/** One traveller's outcome, 'approved' or 'rejected'. */
export const decide = (editor, id, travellerId, state, more) =>
  setStatus(editor, id, state, {
    traveller_id: travellerId,
    ...(state === 'approved' && aPermitFor(travellerId)),
    ...more,
  });

/** Gives each traveller the outcome at their place in `states`, or else approves them. Resolves to the last answer. */
export async function decideEach(editor, application, states = []) {
  let answer;
  for (const [index, { id }] of travellersOf(application).entries())
    answer = await decide(editor, application.id, id, states[index] ?? 'approved');
  return answer;
}

/** The multipart form of a document. It is the applicant's passport page, as a PDF, unless `fields` say otherwise. */
export const aDocument = ({ id }, fields) => ({
  id: uuid(),
  application_id: id,
  traveller_id: id,
  kind: 'passport_page',
  file: aPdf('Specimen passport page'),
  ...fields,
});

export const attach = (owner, application, fields) =>
  owner.post('/permit/documents', undefined, { form: aDocument(application, fields) });

export const ask = (editor, id, fields, text = 'Please check this against the passport.') =>
  editor.post(`/editor/permits/${id}/questions`, { fields, text });

/** `values` are by path. */
export const correct = (owner, id, values, more) =>
  owner.post('/permit/correct', {
    id,
    changes: Object.entries(values).map(([field, value]) => ({ field, value })),
    ...more,
  });

const WAYS = {
  draft: [],
  submitted: ['submit'],
  withdrawn: ['submit', 'withdraw'],
  under_review: ['submit', 'under_review'],
  approved: ['submit', 'under_review', 'approved'],
  rejected: ['submit', 'under_review', 'rejected'],
};

/** A new application of `owner`, brought to `state` through the API. The last three states need an `editor`. */
export async function anApplication(state, owner, editor, fields) {
  const draft = aDraft(fields);
  let answer = await owner.post('/permit/drafts', draft);
  for (const step of WAYS[state]) {
    answer = await (['submit', 'withdraw'].includes(step)
      ? owner.post(`/permit/${step}`, { id: draft.id })
      : step === 'approved' && draft.companions
        ? decideEach(editor, draft)
        : setStatus(editor, draft.id, step));
  }
  if (answer.body.state !== state) throw new Error(`Could not reach ${state}: ${JSON.stringify(answer.body)}`);
  return answer.body;
}

function withCheckDigit(field) {
  const value = (letter) => (letter === '<' ? 0 : parseInt(letter, 36));
  return field + ([...field].reduce((sum, letter, at) => sum + value(letter) * [7, 3, 1][at % 3], 0) % 10);
}

/** A passport's two machine-readable lines. Dates are `YYYY-MM-DD`. */
export function passportLines({
  names = 'ERIKSSON<<ANNA<MARIA',
  country = 'SWE',
  number = 'L898902C3',
  born = '1974-08-12',
  expiry = inDays(900),
  personal = '',
} = {}) {
  const short = (date) => withCheckDigit(date.slice(2).replaceAll('-', ''));
  const [document, birth, end] = [
    withCheckDigit(number.padEnd(9, '<')),
    short(born),
    short(expiry) + withCheckDigit(personal.padEnd(14, '<')),
  ];
  const code = country.padEnd(3, '<');
  const overall = withCheckDigit(document + birth + end).at(-1);
  return `${`P<${code}${names}`.padEnd(44, '<').slice(0, 44)}\n${document}${code}${birth}F${end}${overall}`;
}

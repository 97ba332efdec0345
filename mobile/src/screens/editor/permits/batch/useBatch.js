// A batch lives only in this page: the server is shown each file to match it, and is given it again on approval.
import { MOST_DROPPED } from '@visitor-companion/rules/permit/desk.js';
import { PDF_MEGABYTES } from '@visitor-companion/rules/permit/document.js';
import { travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import pLimit from 'p-limit';
import { useCallback, useEffect, useState } from 'react';
import { v4 as uuid, v5 as nameId } from 'uuid';
import { editorWrite } from '#hooks/useEditorQuery';
import { t } from '#i18n';
import { toast } from '#services/feedback';
import { matchPdf, sendStatus } from '../permitsApi';

const AT_ONCE = 2;

/** The code of a refusal, or of the field that it names. */
const causeOf = (failure) => ({
  code: Object.values(failure.fields ?? {})[0] ?? failure.code ?? 'unexpected',
  reference: failure.details?.reference ?? '',
  unanswered: !failure.status || failure.status >= 500,
});

async function read(file) {
  if (file.size > PDF_MEGABYTES * 2 ** 20) return { failure: { code: 'pdf_too_large' } };
  try {
    const match = await matchPdf(file);
    const ticked = Boolean(match.traveller && !match.doubt);
    return { ...match, ticked, plain: ticked && Boolean(match.permit_number) };
  } catch (failure) {
    return { failure: causeOf(failure) };
  }
}

/**
 * `rows` has one for each file: `{id, file, reading}`; then what the server matched, or why it is `left`, or a
 * `failure`; and at last `done`.
 */
export function useBatch() {
  const [rows, setRows] = useState([]);
  const [approving, setApproving] = useState(false);
  const [inTurn] = useState(() => pLimit(AT_ONCE));
  useEffect(() => inTurn.clearQueue, [inTurn]);

  const change = useCallback(
    (id, values) => setRows((now) => now.map((row) => (row.id === id ? { ...row, ...values } : row))),
    [],
  );
  const remove = useCallback((id) => setRows((now) => now.filter((row) => row.id !== id)), []);

  /** Matches the files, in place of the row `replaced` if there is one. */
  const match = useCallback(
    (files, replaced) => {
      const added = files.map((file) => ({ id: uuid(), file, reading: true }));
      setRows((now) => [...now.filter(({ id }) => id !== replaced), ...added]);
      for (const { id, file } of added) inTurn(read, file).then((found) => change(id, { ...found, reading: false }));
    },
    [change, inTurn],
  );

  const add = (files) =>
    rows.length + files.length > MOST_DROPPED ? toast(t('desk.batch.tooMany', { most: MOST_DROPPED })) : match(files);

  function clear() {
    inTurn.clearQueue();
    setRows([]);
  }

  // Each write names the version that was previewed, or that this batch's last write left, so nobody is approved whose
  // answers changed meanwhile. A row's id is its idempotency key, which makes it safe to send again.
  async function approveEach(chosen) {
    const newest = new Map();
    async function write({ application }, values, key) {
      const basis = newest.get(`${application.id} ${application.version}`) ?? application;
      if (values.state === 'under_review' && basis.state !== 'submitted') return undefined;
      const saved = await sendStatus(basis, values, key);
      const moved = { ...application, version: saved.version, state: saved.state };
      newest.set(`${application.id} ${application.version}`, moved);
      const isOnBasis = (row) => row.application?.id === basis.id && row.application.version === basis.version;
      setRows((now) => now.map((row) => (isOnBasis(row) ? { ...row, application: moved } : row)));
      return saved;
    }

    for (const row of chosen) {
      try {
        await write(row, { state: 'under_review' }, nameId('review', row.id));
        const permit = { traveller_id: row.traveller.id, permit_number: row.permit_number, pdf: row.file };
        const saved = await write(row, { state: 'approved', ...permit }, row.id);
        const { permit_number } = travellersOf(saved).find(({ id }) => id === row.traveller.id);
        change(row.id, { done: true, failure: undefined, permit_number });
      } catch (error) {
        const failure = causeOf(error);
        change(row.id, { failure, ticked: failure.unanswered });
        if (failure.unanswered) throw error;
      }
    }
  }

  function approve(chosen) {
    setApproving(true);
    return editorWrite(approveEach(chosen)).finally(() => setApproving(false));
  }

  return { rows, approving, add, match, change, remove, clear, approve };
}

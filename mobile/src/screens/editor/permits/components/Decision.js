import { openPaths } from '@visitor-companion/rules/permit/corrections.js';
import { outcomeOf, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { eventTitle } from '#components/permit/words';
import { useText } from '#hooks/useText';
import { formatInstant, leftToRight } from '#i18n/format';
import { useBasis } from '../hooks/useBasis';
import { AskSheet } from './AskSheet';
import { IssuedPermit } from './IssuedPermit';
import { StatusForm } from './StatusForm';

function Conflict({ application, onAccept }) {
  const t = useText();
  const event = application.events.at(-1);
  const who = event.editor_email ? leftToRight(event.editor_email) : t(`queue.conflict.${event.actor}`);
  const accept = { label: t('queue.conflict.accept'), onPress: onAccept };
  return (
    <Notice tone="danger" title={t('queue.conflict.title')} action={accept}>
      {t('queue.conflict.body', { event: eventTitle(application, event), who, at: formatInstant(event.at) })}
    </Notice>
  );
}

/**
 * What an editor can do next for one traveller: the one at `chosen(application)`.
 * `onDecided` lets the page go on to the next.
 */
export function Decision({ application, chosen, onDecided }) {
  const t = useText();
  const { basis, round, stale, write, accept } = useBasis(application);
  // The version that a question is being written on: the sheet closes once that has been sent.
  const [askingOn, setAskingOn] = useState();
  const index = chosen(basis);
  const traveller = travellersOf(basis)[index];
  const outcome = outcomeOf(traveller);
  const conflict = stale && <Conflict application={application} onAccept={accept} />;
  if (basis.state === 'withdrawn') return null;

  const Form = outcome ? IssuedPermit : StatusForm;
  const formKey = [round, basis.state, traveller.id, traveller.permit_pdf_sha256].join();
  return (
    <>
      {outcome === 'rejected' ? (
        <Notice tone="neutral" title={t('queue.reason')}>
          {traveller.reason_rejected}
        </Notice>
      ) : (
        <Card>
          <Form key={formKey} {...{ traveller, conflict, write, onDecided }} application={basis} />
        </Card>
      )}
      {openPaths(basis).length > 0 && (
        <Button kind="secondary" icon="help-circle-outline" onPress={() => setAskingOn(basis.version)}>
          {t('queue.ask.title')}
        </Button>
      )}
      {askingOn === basis.version && (
        <AskSheet {...{ index, conflict, write }} application={basis} onClose={() => setAskingOn(undefined)} />
      )}
    </>
  );
}

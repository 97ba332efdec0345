import { nextStates } from '@visitor-companion/rules/permit/states.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { useText } from '#hooks/useText';
import { formatInstant, leftToRight } from '#i18n/format';
import { toast } from '#services/feedback';
import { IssuedPermit } from './IssuedPermit';
import { StatusForm } from './StatusForm';

const eventKey = ({ from_state: from, to_state: to }) => `permit.events.${from === to ? 'replaced' : to}`;

function Conflict({ event, onAccept }) {
  const t = useText();
  const who = event.editor_email ? leftToRight(event.editor_email) : t(`queue.conflict.${event.actor}`);
  const accept = (
    <Button kind="secondary" small onPress={onAccept}>
      {t('queue.conflict.accept')}
    </Button>
  );
  return (
    <Notice tone="danger" title={t('queue.conflict.title')} actions={accept}>
      {t('queue.conflict.body', { event: t(eventKey(event)), who, at: formatInstant(event.at) })}
    </Notice>
  );
}

/**
 * What an editor can do next. Its form stays on the version that the editor began with, so a change by somebody else
 * neither takes away what was typed nor is overwritten unseen.
 */
export function Decision({ application }) {
  const t = useText();
  const [basis, setBasis] = useState(application);
  const stale = application.version > basis.version;

  function onSaved(saved) {
    setBasis(saved);
    toast(t(eventKey(saved.events.at(-1))));
  }
  const conflict = stale && <Conflict event={application.events.at(-1)} onAccept={() => setBasis(application)} />;

  if (basis.state === 'withdrawn') return null;
  if (basis.state === 'rejected')
    return (
      <Notice tone="neutral" title={t('queue.reason')}>
        {basis.reason_rejected}
      </Notice>
    );
  const Form = nextStates(basis.state, 'editor').length > 0 ? StatusForm : IssuedPermit;
  return (
    <Card>
      <Form key={basis.version} application={basis} conflict={conflict} onSaved={onSaved} />
    </Card>
  );
}

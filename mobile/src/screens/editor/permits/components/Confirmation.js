import { useState } from 'react';
import { Button } from '#components/Button';
import { Notice } from '#components/Notice';
import { Hint } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { leftToRight } from '#i18n/format';

/** The foot of a form: what `change` will do and its button. A `conflict` takes their place, where the editor looks. */
export function Confirmation({ form, change, effect = change, conflict, onConfirm }) {
  const t = useText();
  // The reference of the other application, where a refusal names one.
  const [holder, setHolder] = useState('');
  if (conflict) return conflict;
  if (!change) return null;

  const send = (more) =>
    form.submit((values) =>
      onConfirm({ ...values, ...more }).catch((failure) => {
        setHolder(failure.details?.reference ?? '');
        throw failure;
      }),
    );
  const share = form.failure === 'pdf_taken' && {
    label: t('queue.sharePdf'),
    onPress: send({ pdf_shared_with: holder }),
  };
  return (
    <>
      {form.failure && (
        <Notice tone="danger" action={share}>
          {errorText(form.failure, { reference: leftToRight(holder) })}
        </Notice>
      )}
      <Hint>{t(`queue.effects.${effect}`)}</Hint>
      <Button kind={change === 'rejected' ? 'danger' : 'primary'} onPress={send()}>
        {t(`queue.confirm.${change}`)}
      </Button>
    </>
  );
}

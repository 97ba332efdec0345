import { Button } from '#components/Button';
import { FailureNotice } from '#components/Notice';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';

/** The foot of a form: what `change` will do and its button. A `conflict` takes their place, where the editor looks. */
export function Confirmation({ form, change, conflict, onConfirm }) {
  const t = useText();
  if (conflict) return conflict;
  if (!change) return null;
  return (
    <>
      <FailureNotice error={form.failure} />
      <Text variant="small" soft>
        {t(`queue.effects.${change}`)}
      </Text>
      <Button kind={change === 'rejected' ? 'danger' : 'primary'} onPress={form.submit(onConfirm)}>
        {t(`queue.confirm.${change}`)}
      </Button>
    </>
  );
}

import { canCancelDeletion, deletionDueAt, GRACE_DAYS } from '@visitor-companion/rules/account/deletion.js';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { Hint, Text } from '#components/Text';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { formatDays, formatInstant } from '#i18n/format';
import { confirm, toast } from '#services/feedback';
import { cancelDeletion, downloadOwnData, requestDeletion } from '#services/ownData';

function DeletionPending({ requested }) {
  const t = useText();
  const cancellable = canCancelDeletion(requested, useNow());
  const keep = {
    label: t('deletion.keep'),
    onPress: () => cancelDeletion().then(() => toast(t('deletion.cancelled'))),
  };
  const due = formatInstant(deletionDueAt(requested));
  return (
    <Notice
      tone="warning"
      icon="delete-clock-outline"
      title={t('deletion.requestedOn', { time: formatInstant(requested) })}
      action={cancellable && keep}
    >
      {cancellable ? t('deletion.dueAfter', { due }) : t('deletion.imminent')}
    </Notice>
  );
}

/** A copy of one's data, and its deletion. */
export function OwnData({ user }) {
  const t = useText();

  async function askForDeletion() {
    const question = {
      title: t('deletion.question'),
      body: `${t('deletion.what')} ${t('deletion.grace', { days: formatDays(GRACE_DAYS) })}`,
      action: t('deletion.confirm'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await requestDeletion();
    toast(t('deletion.received'));
  }

  return (
    <Card>
      <Text variant="strong">{t('profile.yourData')}</Text>
      <Hint>{t('profile.yourDataHint')}</Hint>
      <Button kind="tonal" icon="download" onPress={downloadOwnData}>
        {t('profile.download')}
      </Button>
      {user.deletion_requested_at ? (
        <DeletionPending requested={user.deletion_requested_at} />
      ) : (
        <Button kind="danger" icon="delete-outline" onPress={askForDeletion}>
          {t('deletion.request')}
        </Button>
      )}
    </Card>
  );
}

import { useSelector } from 'react-redux';
import { useNotificationStatus } from '#hooks/useNotificationStatus';
import { useText } from '#hooks/useText';
import { askForNotifications } from '#services/notifications';
import { savePreferences } from '#services/preferences';
import { Button } from './Button';
import { Notice } from './Notice';

/**
 * Offers notifications where they would help; `children` are the reason. It shows only while the system's question
 * can be asked. "Not now" puts it away for its `topic`; Profile can still turn them on.
 */
export function NotificationPrompt({ topic = 'general', children }) {
  const t = useText();
  const status = useNotificationStatus();
  const declined = useSelector((state) => state.preferences.declinedPrompts);
  if (status !== 'unasked' || declined?.[topic]) return null;

  const actions = (
    <>
      <Button small kind="secondary" onPress={askForNotifications}>
        {t('notifications.turnOn')}
      </Button>
      <Button small kind="tonal" onPress={() => savePreferences({ declinedPrompts: { ...declined, [topic]: true } })}>
        {t('notifications.notNow')}
      </Button>
    </>
  );
  return (
    <Notice icon="bell-outline" actions={actions}>
      {children}
    </Notice>
  );
}

import { sharedNameSchema } from '@visitor-companion/rules/plan/sharing.js';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { FailureNotice } from '#components/Notice';
import { tripTitle } from '#components/plan/words';
import { Detail } from '#components/Rows';
import { Hint, Text } from '#components/Text';
import { API_URL, SERVER_URL } from '#config/apiUrl';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';
import { leftToRight } from '#i18n/format';
import { confirm } from '#services/feedback';
import { copyText, openWebsite, shareText } from '#services/links';
import { openUrl } from '#services/openUrl';
import { updateUser } from '#services/session';
import { NameField } from './NameField';

const publishedAt = (path) => `${API_URL}/shared/${path}?language=${i18n.language}`;
const Action = (props) => <Button small kind="tonal" {...props} />;

/** One of `TRIP_LINKS`. Until it is made there is one button; after that, `actions` and a way to end it. */
function LinkCard({ kind, icon, sharing, onMake = () => sharing.makeLink(kind), actions, children }) {
  const t = useText();
  const words = (part) => t(`together.${kind}.${part}`);
  const isOpen = Boolean(sharing.data.links[kind]);

  async function end() {
    const question = { title: words('end'), body: words('endBody'), action: t('together.end'), danger: true };
    if (await confirm(question)) await sharing.endLink(kind);
  }

  const buttons = isOpen ? (
    <>
      {actions}
      <Action kind="text" icon="link-variant-off" onPress={end}>
        {words('end')}
      </Action>
    </>
  ) : (
    <Action kind={kind === 'invite' ? 'primary' : 'tonal'} icon={icon} onPress={onMake}>
      {words('make')}
    </Action>
  );
  return (
    <Card tone={isOpen ? 'info' : 'neutral'} actions={buttons}>
      <Text variant="strong" level={3}>
        {words('title')}
      </Text>
      <Hint>{words('body')}</Hint>
      {children}
    </Card>
  );
}

export function InviteLink({ trip, sharing }) {
  const t = useText();
  const { user } = useSession();
  const form = useSchemaForm(sharedNameSchema, { defaultValues: { display_name: '' } });
  const code = sharing.data.links.invite?.match(/.{4}/g).join('-');
  const makeWithName = form.submit((values) => updateUser(values).then(() => sharing.makeLink('invite')));
  const send = () =>
    void shareText(
      t('together.invite.message', { trip: tripTitle(trip), code, link: `${SERVER_URL}/plan/join?code=${code}` }),
    );
  const actions = (
    <Action kind="primary" icon="send" onPress={send}>
      {t('together.invite.send')}
    </Action>
  );
  const copy = (
    <Action icon="content-copy" onPress={() => copyText(code)}>
      {t('common.copy')}
    </Action>
  );
  return (
    <LinkCard
      kind="invite"
      icon="account-plus-outline"
      sharing={sharing}
      onMake={user.display_name ? undefined : makeWithName}
      actions={actions}
    >
      <Hint>{t('together.whatIsShared')}</Hint>
      {code && (
        <Detail label={t('together.invite.code')} action={copy}>
          {leftToRight(code)}
        </Detail>
      )}
      {!code && !user.display_name && <NameField form={form} onSubmitEditing={makeWithName} />}
      {!code && <FailureNotice error={form.failure} />}
    </LinkCard>
  );
}

export function PageLink({ sharing }) {
  const t = useText();
  const address = publishedAt(sharing.data.links.page);
  const actions = (
    <>
      <Action icon="send" onPress={() => void shareText(address)}>
        {t('together.page.send')}
      </Action>
      <Action icon="open-in-new" onPress={() => openWebsite(address)}>
        {t('together.page.open')}
      </Action>
    </>
  );
  return <LinkCard kind="page" icon="web" sharing={sharing} actions={actions} />;
}

export function CalendarLink({ sharing }) {
  const t = useText();
  const address = publishedAt(`${sharing.data.links.calendar}/trip.ics`);
  const subscribe = async () => (await openUrl(address.replace(/^https?/, 'webcal'))) || copyText(address);
  const actions = (
    <>
      <Action icon="calendar-plus" onPress={subscribe}>
        {t('together.calendar.subscribe')}
      </Action>
      <Action icon="content-copy" onPress={() => copyText(address)}>
        {t('together.calendar.copy')}
      </Action>
    </>
  );
  return <LinkCard kind="calendar" icon="calendar-sync" sharing={sharing} actions={actions} />;
}

import { MEDICAL_FACTS } from '@visitor-companion/rules/emergency/medicalCard.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { PhoneRow } from '#components/PhoneRow';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { Text } from '#components/Text';
import { useMedicalCard } from '#hooks/useMedicalCard';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { inBothLanguages } from '#i18n/bothLanguages';
import { confirm } from '#services/feedback';
import { claimGuestCard, saveMedicalCard } from '#services/medicalCard';
import { layout } from '#styles/layout';

/** Its heading is in both languages, for whoever comes to help. A blank is never shown as "none". */
function Fact({ field, tone, children }) {
  return (
    <Card tone={tone}>
      <View style={[layout.between, layout.wrap]}>
        {Object.entries(inBothLanguages(`medical.fields.${field}`)).map(([language, heading]) => (
          <Text key={language} variant="label" lang={language} soft>
            {heading}
          </Text>
        ))}
      </View>
      {children}
    </Card>
  );
}

function Facts({ card }) {
  const t = useText();
  const notGiven = <Text soft>{Object.values(inBothLanguages('medical.notGiven')).join(' · ')}</Text>;
  const large = (words) =>
    words ? (
      <Text variant="section" selectable>
        {words}
      </Text>
    ) : (
      notGiven
    );
  return (
    <>
      {['name', ...MEDICAL_FACTS].map((field) => (
        <Fact key={field} field={field} tone={field === 'allergies' && card.allergies ? 'danger' : 'info'}>
          {large(card[field])}
        </Fact>
      ))}
      <Fact field="contact_name" tone="success">
        {(card.contact_name || !card.contact_phone) && large(card.contact_name)}
        {card.contact_phone && <PhoneRow label={t('medical.fields.contact_phone')} number={card.contact_phone} />}
      </Fact>
    </>
  );
}

export default function MedicalCard({ navigation }) {
  const t = useText();
  const { user } = useSession();
  const own = useMedicalCard(user);
  const guests = useMedicalCard(null);
  const card = own.card ?? guests.card;
  const unclaimed = Boolean(card) && !own.card;
  const edit = () => navigation.navigate('MedicalCardForm');

  async function remove() {
    if (
      await confirm({
        title: t('medical.deleteTitle'),
        body: t('medical.deleteBody'),
        action: t('common.delete'),
        danger: true,
      })
    )
      await saveMedicalCard(unclaimed ? null : user, null);
  }

  if (own.loading || guests.loading || !card)
    return (
      <Screen loading={own.loading || guests.loading}>
        <EmptyState
          icon="card-account-details"
          title={t('medical.emptyTitle')}
          action={{ label: t('medical.add'), onPress: edit }}
        >
          {t('medical.empty')}
        </EmptyState>
      </Screen>
    );

  const claim = (
    <>
      <Button small onPress={() => claimGuestCard(user)}>
        {t('medical.claim')}
      </Button>
      <Button small kind="secondary" onPress={edit}>
        {t('medical.makeOwn')}
      </Button>
    </>
  );

  return (
    <Screen
      footer={
        !unclaimed && (
          <Button kind="secondary" icon="pencil" onPress={edit}>
            {t('common.edit')}
          </Button>
        )
      }
    >
      {unclaimed && (
        <Notice tone="warning" title={t('medical.whoseTitle')} actions={claim}>
          {t('medical.whose')}
        </Notice>
      )}
      <Facts card={card} />
      <IconRow icon="lock-outline">{t(user && !unclaimed ? 'medical.keptForAccount' : 'medical.keptForGuest')}</IconRow>
      <Button kind="danger" icon="delete-outline" onPress={remove}>
        {t('medical.delete')}
      </Button>
    </Screen>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { ChipBar, ChipChoice } from '#components/Chips';
import { Notice } from '#components/Notice';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { useText } from '#hooks/useText';
import { confirm } from '#services/feedback';
import { claimGuestCards, removeMedicalCard } from '#services/medicalCard';
import { layout } from '#styles/layout';
import { CallNow } from '../components/CallNow';
import { CardFacts } from '../components/CardFacts';
import { PassCard } from '../components/PassCard';
import { TextFamily } from '../components/TextFamily';
import { useMedicalCards } from '../hooks/useMedicalCards';
import { useWhereabouts } from '../hooks/useWhereabouts';

export function MedicalCards({ navigation, route }) {
  const t = useText();
  const { user, cards, unclaimed, loading } = useMedicalCards();
  const whereabouts = useWhereabouts();
  const [passing, setPassing] = useState(false);
  const index = cards[route.params?.card] ? route.params.card : 0;
  const card = cards[index];
  const add = () => navigation.navigate('MedicalCardForm');
  const action = (icon, key, onPress) => (
    <Button small kind="secondary" icon={icon} style={layout.half} onPress={onPress}>
      {t(key)}
    </Button>
  );
  const receive = action('qrcode-scan', 'medical.receive', () => navigation.navigate('ReceiveCard'));

  async function remove() {
    const question = { title: t('medical.deleteTitle'), body: t('medical.deleteBody'), action: t('common.delete') };
    if (await confirm({ ...question, danger: true })) await removeMedicalCard(unclaimed ? null : user, card);
  }

  if (loading || !card)
    return (
      <Screen loading={loading} floating={<CallNow />}>
        <EmptyState
          icon="card-account-details"
          title={t('medical.emptyTitle')}
          action={{ label: t('medical.add'), onPress: add }}
        >
          {t('medical.empty')}
        </EmptyState>
        <View style={layout.wrap}>{receive}</View>
      </Screen>
    );

  const travellers = cards.map(({ name }, value) => ({
    value,
    label: name ?? t('medical.traveller', { number: value + 1 }),
  }));
  const top = cards.length > 1 && (
    <ChipBar>
      <ChipChoice options={travellers} value={index} onChange={(chosen) => navigation.setParams({ card: chosen })} />
    </ChipBar>
  );
  const claim = (
    <>
      <Button small onPress={() => claimGuestCards(user)}>
        {t('medical.claim')}
      </Button>
      <Button small kind="secondary" onPress={add}>
        {t('medical.makeOwn')}
      </Button>
    </>
  );

  return (
    <Screen top={top} floating={<CallNow />}>
      {unclaimed && (
        <Notice tone="warning" title={t('medical.whoseTitle')} actions={claim}>
          {t('medical.whose')}
        </Notice>
      )}
      <CardFacts card={card} />
      <TextFamily whereabouts={whereabouts} />
      {!unclaimed && (
        <View style={layout.wrap}>
          {action('pencil', 'common.edit', () => navigation.navigate('MedicalCardForm', { card: index }))}
          {action('account-plus', 'medical.another', add)}
          {action('qrcode', 'medical.pass', () => setPassing(true))}
          {receive}
        </View>
      )}
      <IconRow icon="lock-outline">{t(user && !unclaimed ? 'medical.keptForAccount' : 'medical.keptForGuest')}</IconRow>
      <Button kind="danger" icon="delete-outline" onPress={remove}>
        {t('medical.delete')}
      </Button>
      {passing && <PassCard card={card} onClose={() => setPassing(false)} />}
    </Screen>
  );
}

import { isOnSale } from '@visitor-companion/rules/sim/offers.js';
import { Card } from '#components/Card';
import { Columns } from '#components/Columns';
import { IconRow, LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { refreshAll } from '#services/refresh';
import { Advice } from './components/Advice';
import { NeedCard } from './components/NeedCard';
import { NoteCard } from './components/NoteCard';
import { PacksInUse } from './components/PacksInUse';
import { useNeedAnswers } from './hooks/useNeed';

export default function Connect({ navigation }) {
  const t = useText();
  const { items, loading } = useGuide('sim-offers');
  const answers = useNeedAnswers();
  const { need, group, known, stay } = answers;
  const count = items.filter(isOnSale).length;

  return (
    <Screen wide loading={loading} onRefresh={refreshAll}>
      <Columns
        lead={
          <>
            <PacksInUse today={stay.today} />
            <NeedCard {...answers} offers={items} />
          </>
        }
      >
        {known && <Advice offers={items} need={need} group={group} today={stay.today} />}
        <IconRow icon="information-outline">{t('connect.sellsNothing')}</IconRow>
        <Card>
          <LinkRow
            icon="sim"
            title={t('connect.offers.all')}
            hint={t('connect.offers.allHint', { total: count })}
            onPress={() => navigation.navigate('SimOffers', known ? need : {})}
          />
          <LinkRow
            icon="cellphone-check"
            title={t('sim.setUp.title')}
            hint={t('sim.setUp.hint')}
            onPress={() => navigation.navigate('SimSetUp')}
          />
          <LinkRow
            icon="qrcode"
            title={t('sim.codes.title')}
            hint={t('sim.codes.hint')}
            onPress={() => navigation.navigate('SimCodes')}
          />
          <LinkRow
            icon="gift-outline"
            title={t('sim.pack.title')}
            hint={t('sim.pack.hint')}
            onPress={() => navigation.navigate('SimPack')}
          />
          <LinkRow
            icon="image-outline"
            title={t('connect.moment.title')}
            hint={t('connect.moment.hint')}
            onPress={() => navigation.navigate('ShareMoment')}
          />
        </Card>
        <NoteCard noteKey="coverage_5g" icon="signal" title={t('connect.coverage')} />
        <NoteCard noteKey="video_calls" icon="video-outline" title={t('connect.videoCalls')} />
      </Columns>
    </Screen>
  );
}

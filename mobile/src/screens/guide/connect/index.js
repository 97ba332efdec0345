import { cheapestSimPlans } from '@visitor-companion/rules/sim/advice.js';
import { isOnSale } from '@visitor-companion/rules/sim/offers.js';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { IconRow, LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { refreshAll } from '#services/refresh';
import { NeedCard } from './components/NeedCard';
import { NoteCard } from './components/NoteCard';
import { PacksInUse } from './components/PacksInUse';
import { BundleCard } from './components/BundleCard';
import { useNeedAnswers } from './hooks/useNeed';

export default function Connect({ navigation }) {
  const t = useText();
  const { items, loading } = useGuide('sim-offers');
  const answers = useNeedAnswers();
  const { need, known, stay } = answers;
  const bundles = known ? cheapestSimPlans(items, need) : [];
  const count = items.filter(isOnSale).length;

  return (
    <Screen loading={loading} onRefresh={refreshAll}>
      <PacksInUse today={stay.today} />
      <NeedCard {...answers} offers={items} />
      {bundles.map((bundle) => (
        <BundleCard
          key={bundle.operator + bundle.kind}
          bundle={bundle}
          cheapest={bundles[0]}
          need={need}
          today={stay.today}
        />
      ))}
      {known && !bundles.length && (
        <Notice tone="warning" title={t('connect.advice.nothingFits')}>
          {t(count ? 'connect.advice.askForLess' : 'connect.offers.noneHint')}
        </Notice>
      )}
      <IconRow icon="information-outline">{t('connect.sellsNothing')}</IconRow>
      <Card>
        <LinkRow
          icon="sim"
          title={t('connect.offers.all')}
          hint={t('connect.offers.allHint', { total: count })}
          onPress={() => navigation.navigate('SimOffers', known ? need : {})}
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
    </Screen>
  );
}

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

const TOOLS = [
  { screen: 'SimSetUp', icon: 'cellphone-check', title: 'sim.setUp.title', hint: 'sim.setUp.hint' },
  { screen: 'SimCodes', icon: 'qrcode', title: 'sim.codes.title', hint: 'sim.codes.hint' },
  { screen: 'SimPack', icon: 'gift-outline', title: 'sim.pack.title', hint: 'sim.pack.hint' },
  { screen: 'ShareMoment', icon: 'image-outline', title: 'connect.moment.title', hint: 'connect.moment.hint' },
];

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
          {TOOLS.map(({ screen, icon, title, hint }) => (
            <LinkRow
              key={screen}
              icon={icon}
              title={t(title)}
              hint={t(hint)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Card>
        <NoteCard noteKey="coverage_5g" icon="signal" title={t('connect.coverage')} />
        <NoteCard noteKey="video_calls" icon="video-outline" title={t('connect.videoCalls')} />
      </Columns>
    </Screen>
  );
}

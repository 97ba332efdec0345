import { Card } from '#components/Card';
import { LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { openWebsite } from '#services/links';

// Names and licences are given as their owners write them.
const SOURCES = [
  { name: '© OpenStreetMap contributors', licence: 'ODbL', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'Wikivoyage', licence: 'CC BY-SA', url: 'https://www.wikivoyage.org' },
  { name: 'Wikipedia', licence: 'CC BY-SA', url: 'https://www.wikipedia.org' },
  { name: 'Wikidata', licence: 'CC0', url: 'https://www.wikidata.org' },
  { name: 'Overture Maps', licence: 'CDLA-Permissive-2.0', url: 'https://overturemaps.org' },
];

export function Credits() {
  const t = useText();
  return (
    <Screen>
      <Text>{t('credits.intro')}</Text>
      <Card>
        {SOURCES.map(({ name, licence, url }) => (
          <LinkRow key={name} title={leftToRight(name)} hint={leftToRight(licence)} onPress={() => openWebsite(url)} />
        ))}
      </Card>
      <Hint>{t('credits.others')}</Hint>
      <Hint>{t('credits.models')}</Hint>
    </Screen>
  );
}

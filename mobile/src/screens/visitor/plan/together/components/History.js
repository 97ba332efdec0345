import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { memberName } from '#components/plan/words';
import { namingWords } from '#components/recordWords';
import { Caption, Text } from '#components/Text';
import { useNow } from '#hooks/useNow';
import { t } from '#i18n';
import { formatAge } from '#i18n/format';
import strings from '#i18n/strings/unsent';

const AT_FIRST = 5;
const AT_A_TIME = 25;

function whatChanged({ collection, names, fields }) {
  const labels = fields.filter((field) => field in strings.unsent.fields).map((field) => t(`unsent.fields.${field}`));
  const name = namingWords(collection, names) || t(`unsent.collections.${collection}`);
  return labels.length ? `${name} (${labels.join(' · ')})` : name;
}

export function History({ changes }) {
  const now = useNow();
  const [count, setCount] = useState(AT_FIRST);
  const more = changes.length > count && (
    <Button small kind="text" onPress={() => setCount(count + AT_A_TIME)}>
      {t('together.history.more')}
    </Button>
  );
  return (
    <Card actions={more}>
      <Text variant="strong" level={3}>
        {t('together.history.title')}
      </Text>
      {!changes.length && <Text soft>{t('together.history.none')}</Text>}
      {changes.slice(0, count).map((change) => (
        <View key={change.at + change.kind}>
          <Text variant="small">
            {t(`together.history.kinds.${change.kind}`, {
              name: memberName(change),
              what: change.collection && whatChanged(change),
            })}
          </Text>
          <Caption>{formatAge(change.at, now)}</Caption>
        </View>
      ))}
    </Card>
  );
}

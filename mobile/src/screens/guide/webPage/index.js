import { isWebAddress } from '@visitor-companion/rules/common/fields.js';
import { Button } from '#components/Button';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { useText } from '#hooks/useText';
import { openWebsite } from '#services/links';
import { Page } from './components/Page';

export default function WebPage({ route, navigation }) {
  const t = useText();
  const url = route.params?.url;
  if (!isWebAddress(url))
    return (
      <EmptyState
        icon="link-off"
        title={t('common.cannotOpen')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    );

  const footer = (
    <Button kind="text" small icon="open-in-new" onPress={() => openWebsite(url)}>
      {t('places.openInBrowser')}
    </Button>
  );
  return (
    <Screen fixed footer={footer}>
      <Page url={url} />
    </Screen>
  );
}

import { isWebAddress } from '@visitor-companion/rules/common/fields.js';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { WebsiteButton } from '#components/WebsiteButton';
import { useText } from '#hooks/useText';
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
    <WebsiteButton kind="text" url={url}>
      {t('places.openInBrowser')}
    </WebsiteButton>
  );
  return (
    <Screen fixed footer={footer}>
      <Page url={url} />
    </Screen>
  );
}

import { PASSPORT_VALID_MONTHS } from '@visitor-companion/rules/permit/schemas.js';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { IconCircle } from '#components/Icon';
import { Notice } from '#components/Notice';
import { WhoDecides } from '#components/permit/WhoDecides';
import { IconRow } from '#components/Rows';
import { Hint, SectionHeading, Text } from '#components/Text';
import { WebsiteButton } from '#components/WebsiteButton';
import { useNote } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { styles } from '../index.styles';

/** What to know before applying. `headed`: it opens the page. */
export function Introduction({ headed }) {
  const t = useText();
  const portal = useNote('official_portal');
  const time = useNote('permit_processing_time');
  const openPortal = portal?.url && <WebsiteButton url={portal.url}>{t('permit.intro.portal')}</WebsiteButton>;

  return (
    <>
      {headed && (
        <View style={styles.opening}>
          <IconCircle name="passport" />
          <Text variant="section" level={2} centred>
            {t('permit.intro.heading')}
          </Text>
        </View>
      )}
      <Card>
        <SectionHeading>{t('permit.intro.need')}</SectionHeading>
        <IconRow icon="passport">{t('permit.intro.passport', { months: PASSPORT_VALID_MONTHS })}</IconRow>
        <IconRow icon="calendar-range">{t('permit.intro.dates')}</IconRow>
        <IconRow icon="bed-outline">{t('permit.intro.address')}</IconRow>
      </Card>
      <Card>
        <SectionHeading>{t('permit.intro.who')}</SectionHeading>
        <WhoDecides />
        {time && (
          <>
            <SectionHeading>{t('permit.intro.time')}</SectionHeading>
            <Hint>{localised(time, 'text')}</Hint>
          </>
        )}
      </Card>
      {portal && <Notice actions={openPortal}>{localised(portal, 'text')}</Notice>}
    </>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { travellersWith } from '@visitor-companion/rules/permit/travellers.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { IconButton } from '#components/IconButton';
import { CopyState } from '#components/permit/CopyState';
import { PdfPreview } from '#components/permit/PdfPreview';
import { RecordsScreen } from '#components/RecordsScreen';
import { Screen } from '#components/Screen';
import { ErrorState, Loading } from '#components/StateViews';
import { Hint, Text } from '#components/Text';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { holdBright } from '#services/brightness';
import { copyQuery, shareCopy } from '#services/permit/copies';
import { layout } from '#styles/layout';

/** Whose permit is shown, large enough for an officer to read, between the ways to the others. */
function Holder({ holders, index, onTurn }) {
  const t = useText();
  const holder = holders[index];
  const turn = (icon, label, by) =>
    holders.length > 1 && (
      <IconButton
        mirrored
        icon={icon}
        label={t(label)}
        onPress={() => onTurn((index + by + holders.length) % holders.length)}
      />
    );
  return (
    <View style={[layout.row, layout.padded]}>
      {turn('chevron-left', 'family.previous', -1)}
      <View style={layout.fill} aria-live="polite">
        <Text variant="section" level={2} centred>
          {fullName(holder)}
        </Text>
        <Text variant="strong" centred selectable>
          {leftToRight(holder.permit_number)}
        </Text>
        <Hint centred>
          {`${t('permit.fields.passport_number')}: ${leftToRight(holder.passport_number)}`}
          {holders.length > 1 && ` · ${t('family.position', { number: index + 1, total: holders.length })}`}
        </Hint>
      </View>
      {turn('chevron-right', 'family.next', 1)}
    </View>
  );
}

/** The border view: each holder's permit in turn, at full brightness. */
function Permits({ application, holders }) {
  const t = useText();
  const [index, setIndex] = useState(0);
  const holder = holders[index];
  const copy = useQuery(copyQuery(application, holder));
  useFocusEffect(holdBright);

  const footer = copy.data && (
    <>
      <CopyState copy={copy} />
      <Button icon="share-variant" onPress={() => shareCopy(application, holder, copy.data)}>
        {t('permit.pdf.share')}
      </Button>
    </>
  );
  const missing = copy.isError ? <ErrorState error={copy.error} onRetry={copy.refetch} /> : <Loading />;
  return (
    <Screen fixed top={<Holder holders={holders} index={index} onTurn={setIndex} />} footer={footer}>
      {copy.data ? (
        // A replacement has the same name, so the viewer is told to read it again.
        <PdfPreview
          key={`${holder.id} ${holder.permit_pdf_sha256} ${copy.data.outdated}`}
          file={copy.data}
          title={t('permit.title')}
          openAtOnce={holders.length === 1 && !copy.data.outdated}
        />
      ) : (
        missing
      )}
    </Screen>
  );
}

export default function PermitDocument({ route }) {
  const { items } = useRecords('permits');
  const application = items.find(({ id }) => id === route.params.id);
  const holders = application ? travellersWith(application, 'approved') : [];
  if (holders.length) return <Permits application={application} holders={holders} />;
  return (
    <RecordsScreen collection="permits">
      <ErrorState error="not_found" />
    </RecordsScreen>
  );
}

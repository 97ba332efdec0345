import { useQuery } from '@tanstack/react-query';
import { Button } from '#components/Button';
import { CopyState } from '#components/permit/CopyState';
import { PdfPreview } from '#components/permit/PdfPreview';
import { RecordsScreen } from '#components/RecordsScreen';
import { Screen } from '#components/Screen';
import { ErrorState } from '#components/StateViews';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { copyQuery, shareCopy } from '#services/permit/copies';

function Document({ application }) {
  const t = useText();
  const copy = useQuery(copyQuery(application));
  if (!copy.data)
    return (
      <Screen loading={!copy.isError}>
        <ErrorState error={copy.error} onRetry={copy.refetch} />
      </Screen>
    );

  const footer = (
    <>
      <CopyState copy={copy} />
      <Button icon="share-variant" onPress={() => shareCopy(application, copy.data)}>
        {t('permit.pdf.share')}
      </Button>
    </>
  );
  return (
    <Screen fixed footer={footer}>
      {/* A replacement has the same name, so the viewer is told to read it again. */}
      <PdfPreview
        key={`${application.permit_pdf_sha256} ${copy.data.outdated}`}
        file={copy.data}
        title={t('permit.title')}
        openAtOnce={!copy.data.outdated}
      />
    </Screen>
  );
}

export default function PermitDocument({ route }) {
  const { items } = useRecords('permits');
  const application = items.find(({ id, state }) => id === route.params.id && state === 'approved');
  if (application) return <Document application={application} />;
  return (
    <RecordsScreen collection="permits">
      <ErrorState error="not_found" />
    </RecordsScreen>
  );
}

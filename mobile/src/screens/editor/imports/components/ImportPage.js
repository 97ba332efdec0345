import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { ImportProgress } from '#components/console/ImportProgress';
import { Screen } from '#components/Screen';
import { Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';

/** The page of a `usePreviewedImport`. `confirmation` labels the button that applies a preview with changes in it. */
export function ImportPage({
  importing: { file, report, progress, run, choose },
  top,
  hint,
  buttons,
  confirmation,
  children,
}) {
  const t = useText();
  const confirm = confirmation && (
    <Button icon="check" style={layout.start} onPress={() => run(file, report.digest)}>
      {confirmation}
    </Button>
  );
  return (
    <Screen footer={progress ? <ImportProgress {...progress} /> : confirm}>
      <Card>
        {top}
        <Hint>{hint}</Hint>
        <View style={layout.wrap}>
          <Button
            kind={file ? 'secondary' : 'primary'}
            icon="file-upload-outline"
            disabled={Boolean(progress)}
            onPress={choose}
          >
            {t('imports.choose')}
          </Button>
          {buttons}
        </View>
        {file && <Text variant="label">{file.name}</Text>}
      </Card>
      {children}
    </Screen>
  );
}

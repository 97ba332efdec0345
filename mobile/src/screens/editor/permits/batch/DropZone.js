import { PDF_MEGABYTES, PDF_TYPE } from '@visitor-companion/rules/permit/document.js';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '#components/Button';
import { IconCircle } from '#components/Icon';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { toastFailure } from '#services/feedback';
import { pickFiles } from '#services/pickFile';
import { layout } from '#styles/layout';
import { usePageEvent } from '../hooks/usePageEvent';
import { styles } from './index.styles';

const holdsFiles = (event) => event.dataTransfer?.types.includes('Files');

/** Takes files that are chosen, or dropped anywhere on the page: a browser would leave the page to open one that missed. */
export function DropZone({ compact, onFiles }) {
  const t = useText();
  const [over, setOver] = useState(false);
  usePageEvent('dragover', (event) => {
    if (!holdsFiles(event)) return;
    event.preventDefault();
    setOver(true);
  });
  usePageEvent('dragleave', (event) => event.relatedTarget || setOver(false));
  usePageEvent('drop', (event) => {
    if (!holdsFiles(event)) return;
    event.preventDefault();
    setOver(false);
    onFiles([...event.dataTransfer.files].map((file) => ({ name: file.name, size: file.size, part: file })));
  });
  // Not awaited: a browser does not always say that its picker was closed, and the button would stay busy.
  const choose = () => void pickFiles(PDF_TYPE).then(onFiles, toastFailure);

  return (
    <View style={[styles.zone, compact ? layout.between : styles.emptyZone, over && styles.over]}>
      {!compact && <IconCircle name="file-pdf-box" />}
      <Text variant={compact ? 'small' : 'heading'} centred={!compact} style={layout.shrink}>
        {t(Platform.OS === 'web' ? 'desk.batch.drop' : 'desk.batch.title')}
      </Text>
      {!compact && (
        <Text soft centred style={layout.column}>
          {t('desk.batch.how', { megabytes: PDF_MEGABYTES })}
        </Text>
      )}
      <Button kind={compact ? 'tonal' : 'primary'} small={compact} icon="plus" onPress={choose}>
        {t('desk.batch.choose')}
      </Button>
    </View>
  );
}

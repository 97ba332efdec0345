import { PDF_TYPE } from '@visitor-companion/rules/permit/document.js';
import { useState } from 'react';
import { useText } from '#hooks/useText';
import { pickFile } from '#services/pickFile';
import { asSmallJpeg, pickPicture } from '#services/pickPicture';
import { Button } from '../Button';
import { FailureNotice } from '../Notice';
import { Sheet } from '../Sheet';
import { Hint } from '../Text';

async function pickDocument() {
  const picked = await pickFile([PDF_TYPE, 'image/*']);
  return picked?.part.type?.startsWith('image/') ? asSmallJpeg({ uri: picked.uri, file: picked.part }) : picked;
}

const SOURCES = {
  camera: ['camera-outline', () => pickPicture('camera')],
  library: ['image-outline', () => pickPicture('library')],
  file: ['file-outline', pickDocument],
};

/** Asks where a file comes from, and closes once `onPick(picked)` has kept it. */
export function AttachSheet({ title, onPick, onClose }) {
  const t = useText();
  const [failure, setFailure] = useState();
  // Not awaited: a browser does not always say that its picker was closed, and the button would stay busy.
  const take = (pick) =>
    void pick()
      .then((picked) => picked && onPick(picked).then(onClose))
      .catch(setFailure);
  return (
    <Sheet title={title} onClose={onClose}>
      {Object.entries(SOURCES).map(([source, [icon, pick]]) => (
        <Button key={source} kind="tonal" icon={icon} onPress={() => take(pick)}>
          {t(`attach.${source}`)}
        </Button>
      ))}
      <FailureNotice error={failure} />
      <Hint>{t('attach.hint')}</Hint>
    </Sheet>
  );
}

import { MAX_PHOTO_MEGABYTES, MAX_PHOTOS } from '@visitor-companion/rules/content/fields.js';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { HintedButton } from '#components/console/HintedButton';
import { asField, FieldFrame } from '#components/form/Field';
import { SERVER_URL } from '#config/apiUrl';
import { editorWrite } from '#hooks/useEditorQuery';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { api } from '#services/api';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

const UPLOAD_TIMEOUT_MS = 180_000;

async function upload({ uri, file, fileSize, mimeType = 'image/jpeg' }) {
  if (fileSize > MAX_PHOTO_MEGABYTES * 2 ** 20) throw Object.assign(new Error(), { code: 'photo_too_large' });
  const body = new FormData();
  body.append('photo', file ?? { uri, name: 'photo', type: mimeType });
  return editorWrite(api.post('/editor/photos', body, { timeout: UPLOAD_TIMEOUT_MS }));
}

function Photo({ path, number, disabled, onFirst, onRemove }) {
  const t = useText();
  return (
    <View>
      <Image
        source={SERVER_URL + path}
        accessible
        accessibilityLabel={t('editor.photo', { number })}
        cachePolicy="memory"
        style={styles.photo}
      />
      <View style={layout.between}>
        <HintedButton
          icon={number === 1 ? 'star' : 'star-outline'}
          label={t('editor.photoFirst', { number })}
          disabled={disabled || number === 1}
          onPress={onFirst}
        />
        <HintedButton icon="close" label={t('editor.photoRemove', { number })} disabled={disabled} onPress={onRemove} />
      </View>
    </View>
  );
}

export const PhotosField = asField(function PhotosInput({ value: paths, onChange, onUploading, hint, error }) {
  const t = useText();
  const [{ busy, failure }, setProgress] = useState({});
  const without = (path) => paths.filter((other) => other !== path);

  async function add() {
    // Asking for a compatible file makes an iPhone hand over a JPEG in place of HEIC.
    const { assets } = await launchImageLibraryAsync({ preferredAssetRepresentationMode: 'compatible' });
    if (!assets?.length) return;
    setProgress({ busy: true });
    onUploading(true);
    try {
      onChange([...paths, (await upload(assets[0])).path]);
      setProgress({});
    } catch (refusal) {
      setProgress({ failure: errorText(refusal.fields?.photo ?? refusal, { megabytes: MAX_PHOTO_MEGABYTES }) });
    }
    onUploading(false);
  }

  return (
    <FieldFrame hint={hint} error={failure ?? error}>
      <View style={layout.wrap}>
        {paths.map((path, index) => (
          <Photo
            key={path}
            path={path}
            number={index + 1}
            disabled={busy}
            onFirst={() => onChange([path, ...without(path)])}
            onRemove={() => onChange(without(path))}
          />
        ))}
      </View>
      <View style={layout.wrap}>
        <Button kind="tonal" small icon="image-plus" disabled={paths.length >= MAX_PHOTOS} onPress={add}>
          {t('editor.addPhoto')}
        </Button>
      </View>
    </FieldFrame>
  );
});

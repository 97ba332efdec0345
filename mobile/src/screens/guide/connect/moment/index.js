import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '#components/Button';
import { TextInput } from '#components/form/TextField';
import { Notice } from '#components/Notice';
import { IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useText } from '#hooks/useText';
import { sharePhoto, sharingWay } from '#services/sharePhoto';
import { styles } from '../index.styles';

const isRefusal = (error) => /permission/i.test(`${error.code} ${error.message}`);

export default function ShareMoment() {
  const t = useText();
  const [photo, setPhoto] = useState();
  const [caption, setCaption] = useState('');
  const [sharedCaption, setSharedCaption] = useState('');
  const [problem, setProblem] = useState();
  useLeaveGuard({ formState: { isDirty: Boolean(caption) && caption !== sharedCaption } });

  // The system's picker hands over one photo without access to the library, so no permission is asked for first.
  async function pick() {
    setProblem(undefined);
    try {
      const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'] });
      // In a browser the picker has tried to draw it already. On a phone a good picture may have no width.
      if (Platform.OS === 'web' && assets?.[0].width === 0) setProblem('unreadable');
      else if (assets) setPhoto(assets[0]);
    } catch (error) {
      setProblem(isRefusal(error) ? 'refused' : 'unreadable');
    }
  }

  // The picker hands over any file that is named like a picture.
  function dropUnreadable() {
    setPhoto(undefined);
    setProblem('unreadable');
  }

  async function share() {
    setProblem(undefined);
    try {
      if (await sharePhoto(photo, caption.trim())) setSharedCaption(caption);
    } catch {
      setProblem('notShared');
    }
  }

  const settings = problem === 'refused' &&
    Platform.OS !== 'web' && { label: t('connect.moment.settings'), onPress: () => Linking.openSettings() };
  const shareButton = photo && (
    <Button icon="share-variant" onPress={share}>
      {t('common.share')}
    </Button>
  );

  return (
    <Screen footer={shareButton}>
      {problem && (
        <Notice tone="danger" action={settings}>
          {t(`connect.moment.problems.${problem}`)}
        </Notice>
      )}
      {photo ? (
        <>
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel={t('connect.moment.photo')}
            onError={dropUnreadable}
            contentFit="contain"
            style={styles.photo}
          />
          <Button small kind="text" icon="image-outline" onPress={pick}>
            {t('connect.moment.another')}
          </Button>
          <TextInput
            label={t('connect.moment.caption')}
            hint={t(`connect.moment.ways.${sharingWay(photo)}`)}
            multiline
            value={caption}
            onChange={setCaption}
          />
          <IconRow icon="lock-outline">{t('connect.moment.private')}</IconRow>
        </>
      ) : (
        <EmptyState
          icon="image-outline"
          title={t('connect.moment.hint')}
          action={{ label: t('connect.moment.pick'), onPress: pick }}
        >
          {t('connect.moment.private')}
        </EmptyState>
      )}
    </Screen>
  );
}

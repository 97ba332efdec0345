import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Notice } from '#components/Notice';
import { Caption } from '#components/Text';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { usePassportPhoto } from '../hooks/usePassportPhoto';
import { PassportPhotoSheet } from './PassportPhotoSheet';
import { namedFields, TypedLinesSheet } from './TypedLinesSheet';

/** Fills the traveller whom the wizard shows: from a picture of their passport, or from its two lines as text. */
export function FillFromPassport({ wizard }) {
  const t = useText();
  const photo = usePassportPhoto();
  const [typing, setTyping] = useState(false);
  const [text, setText] = useState('');
  const [filled, setFilled] = useState();

  function fill(result, picture) {
    const { answers, nameCut } = result;
    wizard.type({ ...answers, ...(answers.surname && { one_name: !answers.given_names && !nameCut }) });
    setFilled(result);
    setTyping(false);
    return picture && wizard.attach('passport_page', picture);
  }

  const cautions = [
    filled?.nameCut && t('passport.nameCut'),
    filled?.unread.length && t('passport.unread', namedFields(filled.unread)),
  ].filter(Boolean);
  return (
    <>
      <Button kind="tonal" icon="camera-outline" onPress={() => photo.take('camera')}>
        {t('passport.photograph')}
      </Button>
      <View style={layout.row}>
        <Button small kind="secondary" style={layout.fill} onPress={() => photo.take('library')}>
          {t('passport.choose')}
        </Button>
        <Button small kind="secondary" style={layout.fill} onPress={() => setTyping(true)}>
          {t('passport.type')}
        </Button>
      </View>
      {filled ? (
        <Notice tone={cautions.length ? 'warning' : 'success'}>
          {[t('passport.filled'), ...(filled.confirmed ? [] : [t('passport.unconfirmed')]), ...cautions].join('\n')}
        </Notice>
      ) : (
        <Caption>{t('passport.privacy')}</Caption>
      )}
      {photo.attempt && <PassportPhotoSheet photo={photo} onFill={fill} />}
      {typing && (
        <TypedLinesSheet
          today={wizard.today}
          text={text}
          onType={setText}
          onFill={fill}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}

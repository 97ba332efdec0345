import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#components/Button';
import { TextInput } from '#components/form/TextField';
import { Notice } from '#components/Notice';
import { IconRow } from '#components/Rows';
import { Sheet } from '#components/Sheet';
import { Spinner } from '#components/StateViews';
import { Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { countryName } from '#i18n/countries';
import { formatDate } from '#i18n/format';
import { layout } from '#styles/layout';
import { radius } from '#styles/theme';
import { PassportPicture } from './PassportPicture';

const NAMES = ['surname', 'given_names'];
const OTHERS = {
  nationality: countryName,
  passport_number: String,
  date_of_birth: formatDate,
  passport_expiry: formatDate,
};

function Waiting() {
  const t = useText();
  return (
    <>
      <PassportPicture />
      <View style={layout.row} aria-live="polite">
        <Spinner />
        <Text>{t('passport.reading')}</Text>
      </View>
    </>
  );
}

function Failure({ failure }) {
  const t = useText();
  const defaultValue = errorText(failure.fields?.photo ? 'picture_unreadable' : failure);
  return (
    <>
      <PassportPicture />
      <Notice tone="danger">{t(`passport.advice.${failure.fields?.photo ?? failure.code}`, { defaultValue })}</Notice>
      <Hint>{t('passport.orType')}</Hint>
    </>
  );
}

function Reading({ reading, onChange }) {
  const t = useText();
  return (
    <>
      <Hint>{t('passport.confirm')}</Hint>
      <Image
        source={reading.lines_picture}
        accessible
        accessibilityLabel={t('passport.linesPicture')}
        cachePolicy="none"
        contentFit="contain"
        style={styles.lines}
      />
      {NAMES.map((name) => (
        <TextInput
          key={name}
          label={t('passport.asRead', { field: t(`permit.fields.${name}`) })}
          value={reading[name]}
          onChange={(text) => onChange({ [name]: text })}
          maxLength={100}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
      {reading.name_cut && <Notice tone="warning">{t('passport.nameCut')}</Notice>}
      {Object.keys(OTHERS)
        .filter((field) => reading[field])
        .map((field) => (
          <IconRow key={field} icon={field === 'nationality' ? 'flag-outline' : 'check-circle-outline'}>
            {`${t(`permit.fields.${field}`)}: ${OTHERS[field](reading[field])}`}
          </IconRow>
        ))}
    </>
  );
}

/** Shows `usePassportPhoto`'s attempt. `onFill({answers, unread}, picture)` is given the picture if it is to be attached. */
export function PassportPhotoSheet({ photo, onFill }) {
  const t = useText();
  const [corrections, setCorrections] = useState({});
  const { picked, failure } = photo.attempt;
  const reading = photo.attempt.reading && { ...photo.attempt.reading, ...corrections };

  function fill(picture) {
    const fields = ['surname', ...Object.keys(OTHERS)];
    const answers = Object.fromEntries(
      fields.filter((field) => reading[field]).map((field) => [field, reading[field]]),
    );
    if (reading.surname || reading.given_names) answers.given_names = reading.given_names?.trim() || null;
    photo.close();
    return onFill({ answers, unread: fields.filter((field) => !reading[field]), confirmed: true }, picture);
  }

  const afterReading = (
    <>
      <Button kind="secondary" onPress={() => fill()}>
        {t('passport.fill')}
      </Button>
      <Button onPress={() => fill(photo.handOver())}>{t('passport.fillAndAttach')}</Button>
    </>
  );
  const afterFailure =
    failure?.fields || !picked ? (
      <>
        <Button kind="secondary" onPress={() => photo.take('library')}>
          {t('passport.choose')}
        </Button>
        <Button onPress={() => photo.take('camera')}>{t('passport.retake')}</Button>
      </>
    ) : (
      <Button onPress={photo.resend}>{t('passport.tryAgain')}</Button>
    );

  return (
    <Sheet title={t('passport.title')} onClose={photo.close} actions={reading ? afterReading : failure && afterFailure}>
      {reading && <Reading reading={reading} onChange={(change) => setCorrections({ ...corrections, ...change })} />}
      {failure && <Failure failure={failure} />}
      {!reading && !failure && <Waiting />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ lines: { width: '100%', aspectRatio: 9, borderRadius: radius.control } });

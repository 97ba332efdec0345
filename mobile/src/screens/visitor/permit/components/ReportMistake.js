import { useNavigation } from '@react-navigation/native';
import { canCorrect } from '@visitor-companion/rules/permit/states.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { Sheet } from '#components/Sheet';
import { Text } from '#components/Text';
import { useNote } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { callNumber, copyText, openWebsite, writeEmail } from '#services/links';
import { Reference } from './Reference';

const EMAIL = /[\w.+-]+@[\w-]+(\.[\w-]+)+/;

/**
 * "Report a mistake". It leads to a correction, by way of a sheet where the operator's note also gives a contact: an
 * email address in its text, a page or a phone.
 */
export function ReportMistake({ application }) {
  const t = useText();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const { id, reference } = application;
  const note = useNote('support_contact') ?? {};
  const words = localised(note, 'text');
  const [email] = EMAIL.exec(`${words} ${note.text_en}`) ?? [];
  const correct = canCorrect(application) && (() => navigation.navigate('PermitCorrection', { id }));
  const ways = [
    correct && ['pencil-outline', t('family.correctHere'), correct],
    email && [
      'email-outline',
      t('permit.report.email'),
      () => writeEmail(email, { subject: t('permit.report.subject', { reference }) }),
    ],
    note.url && [
      'open-in-new',
      t('permit.report.website'),
      () => Promise.all([copyText(reference), openWebsite(note.url)]),
    ],
    note.phone && ['phone', t('common.call'), () => callNumber(note.phone)],
  ].filter(Boolean);
  if (!ways.length) return null;

  function leaveFor(go) {
    setOpen(false);
    return go();
  }

  return (
    <>
      <Button small kind="secondary" onPress={(ways.length === 1 && correct) || (() => setOpen(true))}>
        {t('permit.report.title')}
      </Button>
      {open && (
        <Sheet title={t('permit.report.title')} onClose={() => setOpen(false)}>
          <Text selectable>{words}</Text>
          <Reference reference={reference} />
          {ways.map(([icon, label, go], index) => (
            <Button key={icon} kind={index ? 'secondary' : 'primary'} icon={icon} onPress={() => leaveFor(go)}>
              {label}
            </Button>
          ))}
        </Sheet>
      )}
    </>
  );
}

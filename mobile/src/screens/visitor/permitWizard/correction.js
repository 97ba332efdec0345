import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { ANSWER_FIELDS, draftOf } from '@visitor-companion/rules/permit/answers.js';
import { openPaths, openQuestions, tryCorrection, valueAt } from '@visitor-companion/rules/permit/corrections.js';
import { canCorrect } from '@visitor-companion/rules/permit/states.js';
import { documentsByPath, pathsOf, splitPath, travellersOf } from '@visitor-companion/rules/permit/travellers.js';
import { splitTyping } from '@visitor-companion/rules/permit/wizard.js';
import { useEffect, useState } from 'react';
import { get } from 'react-hook-form';
import { View } from 'react-native';
import { v4 as uuid, v5 as nameId } from 'uuid';
import { mixed } from 'yup';
import { Button } from '#components/Button';
import { TextField } from '#components/form/TextField';
import { FailureNotice, Notice } from '#components/Notice';
import { PathChoice } from '#components/permit/PathChoice';
import { RecordsScreen } from '#components/RecordsScreen';
import { Screen } from '#components/Screen';
import { ErrorState } from '#components/StateViews';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useNow } from '#hooks/useNow';
import { useRecords } from '#hooks/useRecords';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { ApiFailure } from '#services/api';
import { toast } from '#services/feedback';
import { sendCorrection } from '#services/permit/actions';
import { DOCUMENTS } from '#services/permit/documents';
import { CorrectedField } from './components/CorrectedField';
import { Faults } from './components/Faults';
import { styles } from './index.styles';

/** The form's values are checked together, by `tryCorrection`. */
const AS_TYPED = mixed();

/** It works on the application as it was when opened, so that a retry after a lost reply sends the same again. */
function Form({ application: latest, questionId, navigation }) {
  const t = useText();
  const today = qatarDate(useNow());
  const [{ application, opening }] = useState(() => ({ application: latest, opening: uuid() }));
  const { items: documents } = useRecords(DOCUMENTS);
  const question = openQuestions(application).find(({ id }) => id === questionId);
  const [paths, setPaths] = useState(question?.fields ?? []);
  const [sent, setSent] = useState(false);
  const form = useSchemaForm(AS_TYPED, { defaultValues: { ...draftOf(application), note: '' } });
  useLeaveGuard({ formState: { ...form.formState, isDirty: form.formState.isDirty && !sent } });
  useEffect(() => {
    if (sent) navigation.navigate('Tabs', { screen: 'Permit' }, { pop: true });
  }, [sent, navigation]);

  function changeAt(path, values) {
    const { field } = splitPath(path);
    if (!ANSWER_FIELDS.includes(field))
      return { field: path, value: documentsByPath(application, documents)[path]?.id ?? null };
    const { values: tidied, rest } = splitTyping({ [field]: get(values, path) });
    return { field: path, value: { ...tidied, ...rest }[field] };
  }

  async function send(values) {
    const changes = paths
      .map((path) => changeAt(path, values))
      .filter(({ field, value }) => value !== valueAt(application, field, documents));
    const correction = { question_id: question?.id, changes, note: values.note.trim() };
    const { faults } = tryCorrection(application, correction, { documents, today });
    if (faults) throw new ApiFailure(422, { code: 'invalid', fields: faults });
    await sendCorrection(application, correction, nameId(JSON.stringify(correction), opening));
    toast(t('permit.events.correction'));
    setSent(true);
  }

  // A change can make another answer wrong, as a later arrival does a passport's expiry.
  const faultOf = (path) => get(form.formState.errors, path)?.message;
  const elsewhere = pathsOf(application).filter((path) => faultOf(path) && !paths.includes(path));
  const answers = { arrival_date: form.getValues('arrival_date') };
  const footer = (
    <>
      <FailureNotice error={form.failure} />
      <Button icon="send-outline" onPress={form.submit(send)}>
        {t(question ? 'family.sendAnswer' : 'family.sendCorrection')}
      </Button>
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.fields}>
        {question ? (
          <Notice tone="warning" icon="help-circle-outline" title={t('family.question')}>
            {question.text}
          </Notice>
        ) : openPaths(application).length ? (
          <PathChoice application={application} label={t('family.whatIsWrong')} value={paths} onChange={setPaths} />
        ) : (
          <Notice>{t('family.issuedAlready')}</Notice>
        )}
        <Faults
          faults={elsewhere.map((path) => [path, faultOf(path)])}
          answers={answers}
          travellers={travellersOf(application)}
          attempt={form.formState.submitCount}
          onPick={(path) => !question && setPaths([...paths, path])}
        />
        {paths.map((path) => (
          <CorrectedField key={path} {...{ application, form, path, answers, today }} />
        ))}
        <TextField form={form} name="note" label={t('family.note')} maxLength={2000} multiline />
      </View>
    </Screen>
  );
}

/** Answers the question named in `params`, or else lets the visitor choose what to correct. */
export default function PermitCorrection({ navigation, route: { params } }) {
  const { items } = useRecords('permits');
  const application = items.find(({ id }) => id === params.id);
  if (application && canCorrect(application))
    return (
      <Form key={params.question} application={application} questionId={params.question} navigation={navigation} />
    );
  return (
    <RecordsScreen collection="permits">
      <ErrorState error={application ? 'state_forbids' : 'not_found'} />
    </RecordsScreen>
  );
}

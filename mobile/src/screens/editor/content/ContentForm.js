import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { QueryState } from '#components/console/QueryState';
import { FailureNotice, Notice } from '#components/Notice';
import { Screen } from '#components/Screen';
import { SectionHeading } from '#components/Text';
import { useEditorQuery } from '#hooks/useEditorQuery';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { FieldGroups } from './components/FieldGroups';
import { contentApi } from './contentApi';
import { useRecordForm } from './hooks/useRecordForm';
import { styles } from './index.styles';
import { fieldLabel } from './labels';
import { CONTENT_VIEWS } from './collections';

const isPlain = (value) => ['string', 'number'].includes(typeof value) && String(value).length <= 60;

function Problems({ form, conflict }) {
  const t = useText();
  const { root: _, ...wrong } = form.formState.errors;
  const listed = (labels) => labels.join(t('editor.separator'));
  if (Object.keys(wrong).length > 0)
    return <Notice tone="danger">{t('editor.correct', { fields: listed(Object.keys(wrong).map(fieldLabel)) })}</Notice>;
  if (!conflict) return <FailureNotice error={form.failure} />;

  const { record, fields } = conflict;
  const theirs = fields.map((name) => fieldLabel(name) + (isPlain(record[name]) ? ` (${record[name]})` : ''));
  return (
    <Notice tone="danger" title={t('editor.conflict.title')}>
      {theirs.length > 0 && `${t('editor.conflict.fields', { fields: listed(theirs) })} `}
      {t('editor.conflict.next')}
    </Notice>
  );
}

function RecordForm({ collection, onDone, ...records }) {
  const t = useText();
  const { nameOf, fixed } = CONTENT_VIEWS[collection];
  const { form, schema, saved, conflict, save, remove } = useRecordForm({ collection, onDone, ...records });
  const [uploading, setUploading] = useState(false);
  const heading = records.original ? t('editor.copyOf', { name: nameOf(records.original) }) : saved && nameOf(saved);

  const footer = (
    <View style={styles.page}>
      <Problems form={form} conflict={conflict} />
      <View style={layout.between}>
        <Button icon="check" disabled={uploading} onPress={save} style={styles.save}>
          {t('common.save')}
        </Button>
        {saved && !fixed && (
          <Button kind="danger" icon="delete-outline" onPress={() => remove(nameOf(saved))}>
            {t('common.delete')}
          </Button>
        )}
      </View>
    </View>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.page}>
        {heading && <SectionHeading>{heading}</SectionHeading>}
        <FieldGroups collection={collection} schema={schema} form={form} onUploading={setUploading} />
      </View>
    </Screen>
  );
}

/** The form of any collection of content. `list` is the name of the screen to go back to. */
export function ContentForm({ collection, list, navigation, route }) {
  const { id, copy } = route.params ?? {};
  const wanted = id ?? copy;
  const query = useEditorQuery(`${contentApi(collection).path}/${encodeURIComponent(wanted)}`, undefined, {
    enabled: Boolean(wanted),
    // Read once: the form keeps the version that the editor saw.
    staleTime: 'static',
  });
  const onDone = () => navigation.popTo(list, undefined, { merge: true });

  if (wanted && !query.data)
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  const records = id ? { existing: query.data } : { original: query.data };
  return <RecordForm key={`${id} ${copy}`} collection={collection} onDone={onDone} {...records} />;
}

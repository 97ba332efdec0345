import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { Button } from '#components/Button';
import { PagedList } from '#components/console/PagedList';
import { useEditorList } from '#hooks/useEditorQuery';
import { useText } from '#hooks/useText';
import { confirm, toast, toastFailure } from '#services/feedback';
import { contentApi } from './contentApi';
import { filterLabel } from './labels';
import { CONTENT_VIEWS } from './collections';

/** The list of any collection of content. `form` is the name of the screen that edits its records. */
export function ContentList({ collection, form, navigation, route }) {
  const t = useText();
  const { nameOf, toneOf, columns, copies, dated, fixed, actions } = CONTENT_VIEWS[collection];
  const calls = contentApi(collection);
  const filter = route.params?.filter;
  const list = useEditorList(calls.path, { filter });
  const today = qatarDate(new Date());

  async function change(record, field, value, message) {
    const changed = await calls.change(record, { [field]: value });
    const undo = () => calls.change(changed, { [field]: record[field] }).catch(toastFailure);
    toast(t(message, { name: nameOf(record) }), { label: t('editor.undo'), onPress: undo });
  }

  const ownActionsOf = (record) =>
    (actions?.(record) ?? []).map(({ question, changes, ...button }) => ({
      ...button,
      onPress: async () => (await confirm(question)) && calls.change(record, changes),
    }));

  const actionsOf = (record) =>
    [
      ...ownActionsOf(record),
      dated &&
        record.checked_on !== today && {
          icon: 'calendar-check',
          label: t('editor.checkedToday'),
          onPress: () => change(record, 'checked_on', today, 'editor.done.checked'),
        },
      copies && {
        icon: 'content-copy',
        label: t('common.copy'),
        onPress: () => navigation.navigate(form, { copy: record.id }),
      },
      record.active === true && {
        icon: 'archive-arrow-down-outline',
        label: t('editor.retire'),
        onPress: () => change(record, 'active', false, 'editor.done.retired'),
      },
      record.active === false && {
        icon: 'restore',
        label: t('editor.restore'),
        onPress: () => change(record, 'active', true, 'editor.done.restored'),
      },
    ].filter(Boolean);

  // A filter in the address stays in view when the list cannot be read, so that it can be taken off.
  const counts = list.data?.counts ?? { all: undefined, ...(filter && { [filter]: undefined }) };
  const options = Object.entries(counts).map(([value, count]) => ({ value, count, label: filterLabel(value) }));
  const setFilter = (value) => navigation.setParams({ filter: value === 'all' ? undefined : value });

  return (
    <PagedList
      list={list}
      label={t(`editor.lists.${collection}`)}
      filter={options.length > 1 && { options, value: filter ?? 'all', onChange: setFilter }}
      buttons={
        !fixed && (
          <Button small icon="plus" onPress={() => navigation.navigate(form)}>
            {t('editor.add')}
          </Button>
        )
      }
      emptyHint={t(filter ? 'editor.emptyFilter' : 'editor.emptyList')}
      columns={[
        { title: t(`editor.records.${collection}`), value: nameOf, flex: 2 },
        ...columns.map(({ field, value = (record) => record[field], flex }) => ({
          title: t([`editor.columns.${field}`, `editor.fields.${field}`]),
          value,
          flex,
        })),
      ]}
      onOpen={({ id }) => navigation.navigate(form, { id })}
      actionsOf={actionsOf}
      toneOf={toneOf}
    />
  );
}

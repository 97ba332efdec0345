import { LOOK_FILTERS } from '@visitor-companion/rules/permit/looks.js';
import { PagedList } from '#components/console/PagedList';
import { useEditorList } from '#hooks/useEditorQuery';
import { useText } from '#hooks/useText';
import { formatInstant, leftToRight } from '#i18n/format';

const FILTERS = Object.keys(LOOK_FILTERS);

export default function Looks({ navigation, route: { params = {} } }) {
  const t = useText();
  const action = FILTERS.includes(params.action) ? params.action : 'all';
  const list = useEditorList('/editor/looks', { action });
  const options = FILTERS.map((value) => ({ value, label: t(`looks.filters.${value}`) }));
  return (
    <PagedList
      list={list}
      label={t('looks.title')}
      searchLabel={t('looks.search')}
      filter={{ options, value: action, onChange: (value) => navigation.setParams({ action: value }) }}
      emptyHint={t('looks.empty')}
      columns={[
        { title: t('permit.reference'), value: (look) => leftToRight(look.reference) },
        { title: t('looks.action'), value: (look) => t(`looks.actions.${look.action}`) },
        {
          title: t('looks.editor'),
          value: (look) => (look.editor_email ? leftToRight(look.editor_email) : t('looks.gone')),
          flex: 1.5,
        },
        { title: t('looks.when'), value: (look) => formatInstant(look.at), flex: 1.2 },
      ]}
      onOpen={({ application_id: id }) => navigation.navigate('EditorPermit', { id })}
    />
  );
}

import { StatusChip } from '#components/StatusChip';
import { t } from '#i18n';
import { formatDate, leftToRight } from '#i18n/format';

export const activeColumn = {
  field: 'active',
  value: ({ active }) => (
    <StatusChip tone={active ? 'success' : 'neutral'}>
      {t(active ? 'editor.states.live' : 'editor.filters.retired')}
    </StatusChip>
  ),
};

export const checkedColumn = { field: 'checked_on', value: ({ checked_on }) => checked_on && formatDate(checked_on) };
export const phoneColumn = (field) => ({
  field,
  flex: 1.3,
  value: (record) => record[field] && leftToRight(record[field]),
});

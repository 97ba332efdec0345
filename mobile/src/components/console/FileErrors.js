import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { Text } from '../Text';
import { RecordTable } from './RecordTable';

/** Why a file was refused. `explain(code)` words a problem, and `fileName` stands in where an error names no file. */
export function FileErrors({ errors, fileName, explain }) {
  const t = useText();
  const columns = [
    { title: t('feeds.where.file'), value: ({ file }) => file ?? fileName, flex: 2 },
    { title: t('feeds.where.row'), value: ({ row }) => row },
    { title: t('feeds.where.column'), value: ({ column }) => column, flex: 2 },
    { title: t('feeds.where.value'), value: ({ value }) => value && leftToRight(value), flex: 2 },
    { title: t('feeds.where.problem'), value: ({ code }) => <Text variant="small">{explain(code)}</Text>, flex: 4 },
  ];
  const items = errors.map((error, id) => ({ id, ...error }));
  return <RecordTable label={t('feeds.where.problem')} items={items} columns={columns} toneOf={() => 'danger'} />;
}

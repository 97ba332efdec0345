import { RecordTable } from '../../../../components/console/RecordTable';
import { Text } from '../../../../components/Text';
import { useText } from '../../../../hooks/useText';
import { leftToRight } from '../../../../i18n/format';

export function FeedErrors({ errors }) {
  const t = useText();
  const columns = [
    { title: t('feeds.where.file'), value: ({ file }) => file ?? t('feeds.file'), flex: 2 },
    { title: t('feeds.where.row'), value: ({ row }) => row },
    { title: t('feeds.where.column'), value: ({ column }) => column, flex: 2 },
    { title: t('feeds.where.value'), value: ({ value }) => value && leftToRight(value), flex: 2 },
    {
      title: t('feeds.where.problem'),
      value: ({ code }) => <Text variant="small">{t(`feeds.problems.${code}`)}</Text>,
      flex: 4,
    },
  ];
  return (
    <RecordTable
      label={t('feeds.where.problem')}
      items={errors.map((error, id) => ({ id, ...error }))}
      columns={columns}
      toneOf={() => 'danger'}
    />
  );
}

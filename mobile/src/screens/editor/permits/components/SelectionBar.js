import { ARCHIVE_MEGABYTES } from '@visitor-companion/rules/permit/desk.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { IconButton } from '#components/IconButton';
import { Notice } from '#components/Notice';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { leftToRight } from '#i18n/format';
import { confirm } from '#services/feedback';
import { layout } from '#styles/layout';
import { downloadArchive, takeUnderReview } from '../permitsApi';

const MOST_NAMED = 5;

/** What can be done with the ticked applications. They stay ticked after it, for the next step. */
export function SelectionBar({ selection: { items, drop, clear } }) {
  const t = useText();
  const [news, setNews] = useState();
  const ids = items.map(({ id }) => id);
  const number = ids.length;
  const travellers = items.reduce((sum, item) => sum + 1 + item.companions.length, 0);

  async function review() {
    const question = { title: t('desk.reviewTitle', { number }), body: t('desk.reviewEffect') };
    if (!(await confirm({ ...question, action: t('queue.confirm.under_review') }))) return;
    const { taken, left } = await takeUnderReview(ids);
    const cause = ({ id, code }) => `${leftToRight(items[ids.indexOf(id)].reference)}: ${errorText(code)}`;
    setNews({
      tone: left.length ? 'warning' : 'success',
      title: t('desk.taken', { taken: taken.length, number }),
      children: left.slice(0, MOST_NAMED).map(cause).join('\n'),
    });
  }

  async function download() {
    setNews();
    await downloadArchive(ids).catch((failure) => {
      const { id, reference = '' } = failure.details ?? {};
      drop([id]);
      const values = { reference: leftToRight(reference), megabytes: ARCHIVE_MEGABYTES };
      setNews({ tone: 'danger', children: errorText(failure, values) });
    });
  }

  return (
    <>
      {news && <Notice {...news} />}
      <View style={layout.wrap}>
        <View style={[layout.row, layout.half]}>
          <IconButton icon="close" label={t('desk.deselect')} onPress={clear} />
          <Text variant="label" role="status" style={layout.shrink}>
            {t('desk.selected', { number, travellers })}
          </Text>
        </View>
        <Button small kind="secondary" icon="folder-zip-outline" onPress={download}>
          {t('desk.archive')}
        </Button>
        <Button small onPress={review}>
          {t('desk.review')}
        </Button>
      </View>
    </>
  );
}

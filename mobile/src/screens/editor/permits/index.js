import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { MOST_SELECTED } from '@visitor-companion/rules/permit/desk.js';
import {
  imminentDays,
  QUEUE_FILTERS,
  QUEUE_ORDERS,
  QUEUE_PAGE_SIZE,
  usualOrder,
  WAITING_STATES,
} from '@visitor-companion/rules/permit/queue.js';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '#components/Button';
import { ChipChoice } from '#components/Chips';
import { PagedList } from '#components/console/PagedList';
import { Icon } from '#components/Icon';
import { answerText } from '#components/permit/Answers';
import { STATE_LOOKS, StateChip } from '#components/permit/StateChip';
import { Text } from '#components/Text';
import { useEditorList } from '#hooks/useEditorQuery';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { formatAge, leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';
import { size } from '#styles/theme';
import { ArrivalMark } from './components/ArrivalMark';
import { AttentionMark } from './components/AttentionMark';
import { SamePassportMark } from './components/SamePassport';
import { SelectionBar } from './components/SelectionBar';
import { useSelection } from './hooks/useSelection';
import { endWalk, startWalk } from './hooks/useWalk';
import { styles } from './index.styles';
import { exportList } from './permitsApi';

const FILTERS = Object.keys(QUEUE_FILTERS);
const ORDERS = Object.keys(QUEUE_ORDERS);

export default function Queue({ navigation, route: { params = {} } }) {
  const t = useText();
  const now = useNow();
  const wide = useWide();
  const roomy = useWindowDimensions().width >= size.wide + size.sidebar;
  const today = qatarDate(now);
  const state = FILTERS.includes(params.state) ? params.state : 'waiting';
  const order = ORDERS.includes(params.order) ? params.order : usualOrder(state);
  const list = useEditorList('/editor/permits', { state, order });
  const { counts, total } = list.data ?? {};
  const setState = (value) => navigation.setParams({ state: value });
  const selection = useSelection();
  // Of a list that also holds decided applications, those that wait.
  const undecided = WAITING_STATES.includes(state) ? state : ['waiting', 'all'].includes(state) && 'waiting';
  const selectable = counts?.[undecided] ?? 0;
  useEffect(() => endWalk, []);

  function open({ id }) {
    startWalk(list.params, list.data, (list.page - 1) * QUEUE_PAGE_SIZE);
    navigation.navigate('EditorPermit', { id });
  }
  function openBatch() {
    selection.clear();
    navigation.navigate('EditorPermitBatch');
  }

  const filters = FILTERS.map((value) => ({
    value,
    count: counts?.[value],
    label: t([`queue.filters.${value}`, `permit.states.${value}`]),
  }));
  const answer = (field) => ({ title: t(`permit.fields.${field}`), value: (item) => answerText(item, field) });
  const arrival = (item) => (
    <View style={styles.arrival}>
      <Text variant="small">{answerText(item, 'arrival_date')}</Text>
      <ArrivalMark application={item} today={today} />
    </View>
  );
  const applicant = (item) =>
    item.companions.length
      ? t('queue.withOthers', { name: fullName(item), number: item.companions.length })
      : fullName(item) || leftToRight(item.reference);
  const standing = (item) => (
    <View style={styles.arrival}>
      <StateChip state={item.state} />
      <AttentionMark application={item} />
      <SamePassportMark application={item} />
    </View>
  );

  return (
    <PagedList
      list={list}
      label={t('queue.title')}
      searchLabel={t('queue.search')}
      filter={{ options: filters, value: state, onChange: setState }}
      buttons={
        <>
          <Button
            kind="secondary"
            small
            icon="tray-arrow-down"
            label={t('queue.export')}
            disabled={!total}
            onPress={() => exportList({ state, order, q: list.search.trim() || undefined })}
          >
            {wide ? t('queue.export') : 'CSV'}
          </Button>
          <Button small icon="file-pdf-box" onPress={openBatch}>
            {t('desk.batch.title')}
          </Button>
        </>
      }
      selection={selection}
      footer={selection.items.length > 0 && <SelectionBar selection={selection} />}
      emptyHint={t('queue.empty')}
      columns={[
        { title: t('queue.applicant'), value: applicant, flex: 1.6 },
        (roomy || !wide) && { title: t('permit.reference'), value: (item) => leftToRight(item.reference) },
        { ...answer('passport_number'), flex: 1.2 },
        roomy && answer('nationality'),
        { title: t('queue.sent'), value: (item) => formatAge(item.submitted_at, now), flex: 0.9 },
        { ...answer('arrival_date'), value: arrival, flex: 1.4 },
        { title: t('queue.state'), value: standing, flex: 1.2 },
      ].filter(Boolean)}
      onOpen={open}
      toneOf={(item) => (imminentDays(item, today) === undefined ? STATE_LOOKS[item.state].tone : 'danger')}
    >
      <View style={[layout.wrap, styles.apart]}>
        <View role="radiogroup" aria-label={t('queue.order')} style={[layout.wrap, layout.shrink]}>
          <Icon name="sort" />
          <ChipChoice
            options={ORDERS.map((value) => ({ value, label: t(`queue.orders.${value}`) }))}
            value={order}
            onChange={(value) => navigation.setParams({ order: value })}
          />
        </View>
        {selectable > 0 && (
          <Button
            kind="text"
            small
            icon="checkbox-multiple-marked-outline"
            onPress={() => selection.selectAll({ ...list.params, state: undecided })}
          >
            {t(selectable > MOST_SELECTED ? 'desk.selectFirst' : 'desk.selectAll', {
              number: Math.min(selectable, MOST_SELECTED),
            })}
          </Button>
        )}
      </View>
      {list.search !== '' && total === 0 && counts.all > 0 && (
        <Button kind="tonal" small icon="magnify" onPress={() => setState('all')}>
          {t('queue.elsewhere', { total: counts.all })}
        </Button>
      )}
    </PagedList>
  );
}

import { View } from 'react-native';
import { Card } from '#components/Card';
import { IconCircle } from '#components/Icon';
import { Notice } from '#components/Notice';
import { stayDoubt } from '#components/permit/StayCheck';
import { Detail, IconRow } from '#components/Rows';
import { Caption, Text } from '#components/Text';
import { WebsiteButton } from '#components/WebsiteButton';
import { useText } from '#hooks/useText';
import { formatDate, formatDays, formatQar, localised } from '#i18n/format';
import { layout } from '#styles/layout';

const LOOKS = {
  none: { tone: 'success', icon: 'check' },
  waiver: { tone: 'success', icon: 'check' },
  conditional: { tone: 'warning', icon: 'alert-outline' },
  permit: { tone: 'info', icon: 'passport' },
  unknown: { tone: 'neutral', icon: 'help' },
};

function Terms({ rule }) {
  const t = useText();
  const { max_days, extension_days, fee_qar } = rule;
  const days = max_days && { days: formatDays(max_days), more: extension_days && formatDays(extension_days) };
  const bring = localised(rule, 'bring').split('\n').filter(Boolean);
  const cost = fee_qar && (Number(fee_qar) ? formatQar(fee_qar) : t('entry.free'));
  return (
    <>
      {days ? (
        <Detail label={t('entry.length')}>{t(days.more ? 'entry.extendable' : 'entry.upTo', days)}</Detail>
      ) : null}
      {rule.kind !== 'none' && <Detail label={t('entry.cost')}>{cost ?? t('common.notKnown')}</Detail>}
      {bring.length > 0 && <Caption>{t('entry.bring')}</Caption>}
      {bring.map((thing) => (
        <IconRow key={thing} icon="check-circle-outline">
          {thing}
        </IconRow>
      ))}
    </>
  );
}

/** One of `entryRule`'s answers, for those whom `subject` names. */
export function Answer({ subject, answer }) {
  const t = useText();
  const { kind, rule, source } = answer;
  const { tone, icon } = LOOKS[kind];
  const doubt = stayDoubt(answer);
  const note = rule ? localised(rule, 'note') : t('entry.silent');
  const dates = [
    rule?.source_date ? t('entry.dated', { date: formatDate(rule.source_date) }) : t('entry.undated'),
    rule?.checked_on && t('entry.read', { date: formatDate(rule.checked_on) }),
  ];
  const openSource = rule?.url && (
    <WebsiteButton kind="tonal" url={rule.url}>
      {t('entry.openSource')}
    </WebsiteButton>
  );
  return (
    <Card tone={tone} actions={openSource}>
      <View style={layout.row} aria-live="polite">
        <IconCircle name={icon} tone={tone} />
        <View style={layout.fill}>
          <Caption>{subject}</Caption>
          <Text variant="heading" level={2}>
            {t(`entry.kinds.${kind}`)}
          </Text>
        </View>
      </View>
      {doubt && <Notice tone="warning">{doubt}</Notice>}
      {note ? <Text variant="small">{note}</Text> : null}
      {rule && rule.kind !== 'unknown' && <Terms rule={rule} />}
      {source && <Caption>{[t('entry.source', { source }), dates.filter(Boolean).join(' ')].join('\n')}</Caption>}
    </Card>
  );
}

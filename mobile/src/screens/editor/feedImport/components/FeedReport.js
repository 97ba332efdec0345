import { StatCard, StatCards } from '#components/console/StatCard';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { Detail } from '#components/Rows';
import { SectionHeading } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDate, formatWeekday, leftToRight } from '#i18n/format';

const ICONS = { stops: 'bus-stop', lines: 'transit-connection-variant' };

export function FeedReport({ report }) {
  const t = useText();
  const effect = report.unchanged ? 'unchanged' : report.replaces ? 'replaces' : 'adds';
  return (
    <>
      <SectionHeading>{t('feeds.preview')}</SectionHeading>
      <Notice tone={effect === 'replaces' ? 'warning' : 'info'}>
        {t(`feeds.effects.${effect}`, { name: report.name })}
      </Notice>
      {report.warnings.map(({ code, value }) => (
        <Notice key={code} tone="warning">
          {t(`feeds.warnings.${code}`, { value: leftToRight(value) })}
        </Notice>
      ))}
      <StatCards>
        {Object.entries(ICONS).map(([part, icon]) => (
          <StatCard
            key={part}
            icon={icon}
            label={t(`feeds.counts.${part}`)}
            value={report[part].total}
            hint={t('feeds.changes', report[part])}
          />
        ))}
      </StatCards>
      <Card>
        {Object.entries(report.days).map(([day, { trips, date }]) => (
          <Detail key={day} label={day === 'weekday' ? t('feeds.workingDay') : formatWeekday(day.slice(0, 3))}>
            {t('feeds.tripsOn', { trips, date: formatDate(date) })}
          </Detail>
        ))}
      </Card>
    </>
  );
}

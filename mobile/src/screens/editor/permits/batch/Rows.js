import { fullName } from '@visitor-companion/rules/permit/answers.js';
import { MOST_PAGES } from '@visitor-companion/rules/permit/desk.js';
import { PDF_MEGABYTES } from '@visitor-companion/rules/permit/document.js';
import { memo } from 'react';
import { View } from 'react-native';
import { HintedButton } from '#components/console/HintedButton';
import { TickBox } from '#components/console/TickBox';
import { TextInput } from '#components/form/TextField';
import { Notice } from '#components/Notice';
import { Caption, Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';
import { AttentionMark } from '../components/AttentionMark';
import { styles } from './index.styles';

const failureText = ({ code, reference = '' }) =>
  errorText(code, { reference: leftToRight(reference), megabytes: PDF_MEGABYTES });

function RowButton({ icon, hint, row, ...props }) {
  return <HintedButton icon={icon} hint={hint} label={`${hint}: ${row.file.name}`} {...props} />;
}

/** A file and its traveller. Memoised, since each answer for a file would otherwise draw the whole batch again. */
export const MatchedRow = memo(function MatchedRow({ row, hitch, shown, locked, change, match, onShow }) {
  const t = useText();
  const { id, file, traveller, application, failure, doubt } = row;
  const name = fullName(traveller);
  const again = failure && !failure.unanswered && (
    <RowButton
      icon="refresh"
      hint={t('desk.batch.again')}
      row={row}
      disabled={locked}
      onPress={() => match([file], id)}
    />
  );
  return (
    <View role="listitem" style={[styles.row, shown && styles.shown]}>
      <View style={layout.wrap}>
        <View style={[layout.row, styles.who]}>
          <TickBox
            ticked={row.ticked}
            label={t('desk.select', { name })}
            disabled={locked}
            onPress={() => change(id, { ticked: !row.ticked })}
          />
          <View style={layout.fill}>
            <Text variant="label">{name}</Text>
            <Caption>
              {[traveller.passport_number, application.reference, file.name].map(leftToRight).join(' · ')}
            </Caption>
            <AttentionMark application={application} />
          </View>
        </View>
        <View style={[layout.row, styles.number]}>
          <TextInput
            aria-label={`${t('permit.number')}: ${name}`}
            placeholder={t('permit.number')}
            value={row.permit_number}
            onChange={(number) => change(id, { permit_number: number })}
            readOnly={locked}
            maxLength={60}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            leftToRight
            style={layout.fill}
          />
          {again}
          <RowButton icon="eye-outline" hint={t('desk.batch.preview')} row={row} onPress={() => onShow(id)} />
        </View>
      </View>
      {[doubt, hitch].filter(Boolean).map((code) => (
        <Notice key={code} tone="warning">
          {t(`desk.batch.check.${code}`)}
        </Notice>
      ))}
      {failure && <Notice tone="danger">{failureText(failure)}</Notice>}
    </View>
  );
});

export function LeftRow({ row, match, remove }) {
  const t = useText();
  const { id, file, failure, left, references = [] } = row;
  const values = { references: leftToRight(references.join(', ')), pages: MOST_PAGES };
  return (
    <View role="listitem" style={[styles.row, layout.row]}>
      <View style={layout.fill}>
        <Text variant="label">{leftToRight(file.name)}</Text>
        <Hint>{failure ? failureText(failure) : t(`desk.batch.left.${left}`, values)}</Hint>
      </View>
      <RowButton icon="refresh" hint={t('desk.batch.again')} row={row} onPress={() => match([file], id)} />
      <RowButton icon="close" hint={t('desk.batch.remove')} row={row} onPress={() => remove(id)} />
    </View>
  );
}

export function DoneRow({ row: { traveller, application, permit_number: number } }) {
  return (
    <View role="listitem" style={[styles.row, layout.between]}>
      <Text variant="label" style={layout.shrink}>
        {fullName(traveller)}
      </Text>
      <Hint style={layout.shrink}>{[application.reference, number].map(leftToRight).join(' · ')}</Hint>
    </View>
  );
}

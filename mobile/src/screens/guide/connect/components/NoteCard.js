import { View } from 'react-native';
import { Card } from '#components/Card';
import { Icon } from '#components/Icon';
import { Hint, SectionHeading } from '#components/Text';
import { WebsiteButton } from '#components/WebsiteButton';
import { useNote } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours } from '#styles/theme';
import { SourceLine } from './SourceLine';

/** A note that editors keep, if there is one under `noteKey`. */
export function NoteCard({ noteKey, icon, title }) {
  const t = useText();
  const note = useNote(noteKey);
  if (!note) return null;
  const link = note.url && <WebsiteButton url={note.url}>{t('connect.readMore')}</WebsiteButton>;
  return (
    <Card actions={link || undefined}>
      <View style={layout.row}>
        <Icon name={icon} colour={colours.accent} />
        <SectionHeading style={layout.fill}>{title}</SectionHeading>
      </View>
      <Hint>{localised(note, 'text')}</Hint>
      {note.source ? <SourceLine {...note} /> : null}
    </Card>
  );
}

import { MEDICAL_FACTS } from '@visitor-companion/rules/emergency/medicalCard.js';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { PhoneRow } from '#components/PhoneRow';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { inBothLanguages } from '#i18n/bothLanguages';
import { leftToRight } from '#i18n/format';
import { layout } from '#styles/layout';

/** Its heading is in both languages, for whoever comes to help. A blank is never shown as "none". */
function Fact({ field, words, children }) {
  return (
    <View>
      <View style={[layout.between, layout.wrap]}>
        {Object.entries(inBothLanguages(`medical.fields.${field}`)).map(([language, heading]) => (
          <Text key={language} variant="label" lang={language} soft>
            {heading}
          </Text>
        ))}
      </View>
      {words ? (
        <Text variant="section" selectable>
          {words}
        </Text>
      ) : (
        (children ?? <Text soft>{Object.values(inBothLanguages('medical.notGiven')).join(' · ')}</Text>)
      )}
    </View>
  );
}

export function CardFacts({ card }) {
  const t = useText();
  const code = (field) => <Fact field={field} words={card[field] && leftToRight(card[field])} />;
  const people = card.contacts.map(({ name, phone }, index) => (
    <PhoneRow key={index} label={name ?? t('medical.fields.contact_phone')} number={phone} />
  ));
  return (
    <>
      <Card tone="info">
        <Fact field="name" words={card.name} />
        {code('blood_group')}
      </Card>
      {MEDICAL_FACTS.map((field) => (
        <Card key={field} tone={field === 'allergies' && card.allergies ? 'danger' : 'info'}>
          <Fact field={field} words={card[field]} />
        </Card>
      ))}
      <Card tone="info">
        <Fact field="insurer" words={card.insurer} />
        {code('policy_number')}
        {card.insurer_phone && <PhoneRow label={t('medical.fields.insurer_phone')} number={card.insurer_phone} />}
      </Card>
      <Card tone="success">
        <Fact field="contacts">{people.length ? people : undefined}</Fact>
      </Card>
    </>
  );
}

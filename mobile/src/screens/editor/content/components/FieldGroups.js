import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { styles } from '../index.styles';
import { CONTENT_VIEWS } from '../collections';
import { PointButton } from './PointButton';
import { SchemaField } from './SchemaField';

/** Every field of a collection's schema, in the cards and rows that the collection lays out. */
export function FieldGroups({ collection, schema, form, onUploading }) {
  const t = useText();
  const values = useWatch({ control: form.control });
  const { groups, inputs } = CONTENT_VIEWS[collection];
  const placed = Object.values(groups).flat(2);
  const cards = { ...groups, source: [Object.keys(schema.fields).filter((name) => !placed.includes(name))] };
  const propsOf = (name) => inputs?.[name]?.(values) || {};
  // A field with an error is shown whatever else is chosen, or the error could not be put right.
  const isShown = (name) => !propsOf(name).hidden || form.formState.errors[name];

  return Object.entries(cards).map(([group, rows]) => (
    <Card key={group}>
      <Text variant="strong" level={2}>
        {t(`editor.groups.${group}`)}
      </Text>
      <View style={styles.fields}>
        {rows.flat().includes('lat') && <PointButton form={form} />}
        {rows
          .filter((row) => row.some(isShown))
          .map((row) => (
            <View key={row[0]} style={styles.row}>
              {row.filter(isShown).map((name) => (
                <View key={name} style={styles.field}>
                  <SchemaField
                    collection={collection}
                    name={name}
                    field={schema.fields[name]}
                    form={form}
                    values={propsOf(name).values}
                    onUploading={onUploading}
                  />
                </View>
              ))}
            </View>
          ))}
      </View>
    </Card>
  ));
}

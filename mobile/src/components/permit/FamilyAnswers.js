import { PERSON_FIELDS, STEP_FIELDS } from '@visitor-companion/rules/permit/answers.js';
import {
  documentsByPath,
  handedIn,
  pathOf,
  PERSON_DOCUMENTS,
  SHARED_DOCUMENTS,
  travellersOf,
} from '@visitor-companion/rules/permit/travellers.js';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { Card } from '../Card';
import { Text } from '../Text';
import { Answers } from './Answers';
import { DocumentRow } from './DocumentRow';
import { travellerName } from './words';

/** A card of answers and documents for each traveller, and one for the journey. `actionFor(path)` goes beside each answer. */
export function FamilyAnswers({ application, actionFor }) {
  const t = useText();
  const { items } = useRecords('permit-documents');
  const documents = documentsByPath(application, application.submitted_at ? handedIn(application, items) : items);
  const parts = [
    ...travellersOf(application).map((one, index) => [
      travellerName(one, index),
      one,
      index,
      PERSON_FIELDS,
      PERSON_DOCUMENTS,
    ]),
    [t('permit.steps.travel'), application, 0, STEP_FIELDS.travel, SHARED_DOCUMENTS],
  ];
  return parts.map(([title, answers, index, fields, kinds]) => (
    <Card key={pathOf(index, fields[0])}>
      <Text variant="heading" level={3}>
        {title}
      </Text>
      <Answers application={answers} fields={fields} actionFor={(field) => actionFor?.(pathOf(index, field))} />
      {kinds
        .filter((kind) => documents[pathOf(index, kind)])
        .map((kind) => (
          <DocumentRow
            key={kind}
            application={application}
            document={documents[pathOf(index, kind)]}
            label={t(`permit.fields.${kind}`)}
          />
        ))}
    </Card>
  ));
}

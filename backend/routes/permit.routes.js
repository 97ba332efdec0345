import { draftSchema } from '../../rules/permit/schemas.js';
import { drafts } from '../services/permit.service.js';
import { ownRecordRoutes } from './ownRecords.js';

export default ownRecordRoutes({ section: 'permits', noun: 'a permit draft', schema: draftSchema, records: drafts });

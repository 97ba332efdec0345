import { specimenPage } from '#testing/passports/specimen.js';
import { signedIn } from '../support/access.js';

export default { 'POST /permit/read-passport': [signedIn(), () => ({ form: { photo: specimenPage() } })] };

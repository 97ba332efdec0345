import { SPECIMEN_HOLDER } from '../../passports/specimen.js';
import { Refusal } from '../state.js';

export default {
  /** Every picture shows the specimen, with whatever `state.passport` changes. */
  'visitor POST /permit/read-passport'({ state, form }) {
    if (!form?.photo) throw new Refusal(422, 'invalid', { photo: 'required' });
    return { ...SPECIMEN_HOLDER, name_cut: false, lines_picture: 'data:image/jpeg;base64,', ...state.passport };
  },
};

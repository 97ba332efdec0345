import { CONTENT_SECTIONS } from '#rules/content/schemas.js';
import { STARTER } from '#rules/starter/index.js';
import { aPhoto } from '#testing/contentSamples.js';
import { anyone, editorsOnly } from '../support/access.js';

const photoUpload = () => ({ form: { photo: aPhoto() } });

function sectionAccess(section) {
  const [first, second] = STARTER[section]();
  const at =
    ({ id }, body) =>
    () => ({ path: `/editor/${section}/${id}`, body });
  return {
    [`GET /editor/${section}`]: [editorsOnly()],
    [`POST /editor/${section}`]: [editorsOnly(), () => ({ body: first })],
    [`GET /editor/${section}/:id`]: [editorsOnly(), at(first)],
    [`PUT /editor/${section}/:id`]: [editorsOnly(), at(first, { source: 'Checked by phone' })],
    [`DELETE /editor/${section}/:id`]: [editorsOnly(section === 'emergency' ? 409 : 204), at(second)],
  };
}

export default Object.assign(
  {
    'GET /editor/overview': [editorsOnly()],
    'POST /editor/photos': [editorsOnly(), photoUpload],
    'GET /photos/:id': [
      anyone(),
      async (_owner, backend) => {
        const { body } = await (await backend.signInEditor()).post('/editor/photos', undefined, photoUpload());
        return { path: `/photos/${body.id}` };
      },
    ],
  },
  ...CONTENT_SECTIONS.map(sectionAccess),
);

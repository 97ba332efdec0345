import { CONTENT_COLLECTIONS } from '#rules/content/schemas.js';
import { STARTER } from '#rules/starter/index.js';
import { aPhoto } from '#testing/contentSamples.js';
import { anyone, editorsOnly } from '../support/access.js';

const photoUpload = () => ({ form: { photo: aPhoto() } });

function collectionAccess(collection) {
  const [first, second] = STARTER[collection]();
  const at =
    ({ id }, body) =>
    () => ({ path: `/editor/${collection}/${id}`, body });
  return {
    [`GET /editor/${collection}`]: [editorsOnly()],
    [`POST /editor/${collection}`]: [editorsOnly(), () => ({ body: first })],
    [`GET /editor/${collection}/:id`]: [editorsOnly(), at(first)],
    [`PUT /editor/${collection}/:id`]: [editorsOnly(), at(first, { source: 'Checked by phone' })],
    [`DELETE /editor/${collection}/:id`]: [editorsOnly(collection === 'emergency' ? 409 : 204), at(second)],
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
  ...CONTENT_COLLECTIONS.map(collectionAccess),
);

import { editorWrite } from '#hooks/useEditorQuery';
import { api } from '#services/api';

/** The calls on one collection. */
export function contentApi(collection) {
  const path = `/editor/${collection}`;
  return {
    path,
    read: (id) => api.get(`${path}/${id}`),
    add: (record) => editorWrite(api.post(path, record)),
    change: ({ id, version }, changes) => editorWrite(api.put(`${path}/${id}`, { ...changes, version })),
    remove: ({ id, version }) => editorWrite(api.delete(`${path}/${id}`, { params: { version } })),
  };
}

import { editorWrite } from '#hooks/useEditorQuery';
import { api } from '#services/api';
import { refreshGuide } from '#services/guide';

/** The calls on one section. After a write the editor's own guide is refreshed, so that it shows what visitors get. */
export function contentApi(section) {
  const path = `/editor/${section}`;
  async function write(call) {
    const answer = await editorWrite(call);
    refreshGuide([section]).catch(() => {});
    return answer;
  }
  return {
    path,
    read: (id) => api.get(`${path}/${id}`),
    add: (record) => write(api.post(path, record)),
    change: ({ id, version }, changes) => write(api.put(`${path}/${id}`, { ...changes, version })),
    remove: ({ id, version }) => write(api.delete(`${path}/${id}`, { params: { version } })),
  };
}

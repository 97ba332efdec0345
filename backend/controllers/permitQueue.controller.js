import { pipeline } from 'node:stream/promises';
import { qatarDate } from '#rules/common/dates.js';
import { exportFileName } from '#rules/permit/queue.js';
import { exportPermits, listPermits } from '../services/permitQueue.service.js';

export const list = ({ query }) => listPermits(query);

export async function download({ query }, response) {
  const parts = exportPermits(query);
  // A failure of the first part can still be answered as an error. A later one cuts the connection.
  const { value: first } = await parts.next();
  response.attachment(exportFileName(query.state, qatarDate(new Date()))).write(first);
  await pipeline(parts, response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

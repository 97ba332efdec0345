import { pipeline } from 'node:stream/promises';

/** Sends the rest of a download. A caller who hangs up is no fault; any other failure cuts the connection. */
export const sendStream = (parts, response) =>
  pipeline(parts, response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });

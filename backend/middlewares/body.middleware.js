import express from 'express';
import multer from 'multer';
import { ApiError } from '../utils/errors.js';
import { workFileName, workFolder } from '../utils/workFiles.js';

const JSON_LIMIT_KB = 256;
const WORK_FILES = {
  destination: (_request, _file, done) => done(null, workFolder()),
  filename: (_request, _file, done) => done(null, workFileName('upload')),
};
const tooLarge = (limit) => new ApiError(413, 'too_large', `The request is larger than the limit of ${limit}.`);

/** Wraps a body parser so that its errors become 4xx answers that name the cause, and never a 500. */
const explained = (read, explain) => (request, response, next) =>
  read(request, response, (error) => next(error && explain(error)));

export const readJson = explained(express.json({ limit: `${JSON_LIMIT_KB}kb` }), (error) =>
  error.status === 413
    ? tooLarge(`${JSON_LIMIT_KB} kB`)
    : new ApiError(400, 'malformed_json', 'The body is not valid JSON.'),
);

/** One file in `field`, held in memory, or in a work file with `toDisk`. */
export function readUpload({ field, megabytes, toDisk }) {
  const fileSize = megabytes * 2 ** 20;
  const limit = `${megabytes} MB`;
  const read = multer({
    storage: toDisk ? multer.diskStorage(WORK_FILES) : multer.memoryStorage(),
    defParamCharset: 'utf8',
    limits: { fileSize, files: 1, fields: 20, fieldSize: 64 * 1024 },
  }).single(field);

  const refuseEarly = (request, _response, next) =>
    next(request.get('Content-Length') > fileSize + 2 ** 20 ? tooLarge(limit) : undefined);

  return [
    refuseEarly,
    explained(read, (error) =>
      error.code === 'LIMIT_FILE_SIZE'
        ? tooLarge(limit)
        : new ApiError(
            400,
            'malformed_upload',
            `The upload could not be read (${error.message}). Send one file as "${field}".`,
          ),
    ),
  ];
}

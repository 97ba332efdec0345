/*
 * Each `routes/*.routes.js` exports a list of declarations, from which the router and the API reference are made:
 *
 *   method, path, summary
 *   access     'guest', 'visitor' or 'editor'; or 'either', where a guest is served and a token counts
 *   params, query, body   schemas from rules/
 *   upload     {field, megabytes, toDisk}, for a multipart file; one on disk is removed when the handler ends
 *   status     of a success, where it is not 200; a handler that returns nothing answers 204
 *   produces   the media type, where it is not JSON
 *   repeatable true where the handler itself makes a repeat harmless; others run once for an Idempotency-Key
 *   answerAgain  a handler for a key seen before, where a kept answer would outlive the deletion of what it holds
 *   handle     ({user, params, query, body, file, ip}, response) => the JSON answer
 */
import fs from 'node:fs/promises';
import express from 'express';
import { line, record } from '#rules/common/fields.js';
import { GUARDS } from '../middlewares/access.middleware.js';
import { readJson, readUpload } from '../middlewares/body.middleware.js';
import { applyOnce } from '../services/idempotency.service.js';
import { loadModules } from '../utils/loadModules.js';
import { validate } from '../utils/validate.js';

const headerSchema = record({ 'Idempotency-Key': line(200) });

export async function loadRoutes() {
  const files = await loadModules('routes', '.routes.js');
  return files.flatMap(({ name, exports }) => exports.default.map((route) => ({ tag: name, ...route })));
}

function idempotencyKey(route, request) {
  const key = route.method !== 'get' && request.user && request.get('Idempotency-Key');
  return key ? validate(headerSchema, { 'Idempotency-Key': key })['Idempotency-Key'] : undefined;
}

async function answer(route, request, response) {
  const key = idempotencyKey(route, request);
  const input = { user: request.user, file: request.file, ip: request.ip };
  for (const part of ['params', 'query', 'body']) {
    if (route[part]) input[part] = validate(route[part], request[part] ?? {});
  }
  response.set('Cache-Control', 'no-store');
  const handle = () => route.handle(input, response);
  const again = route.answerAgain && ((createdId) => route.answerAgain(input, createdId));
  const once = key &&
    !route.repeatable && {
      userId: request.user.id,
      key,
      route: `${request.method} ${request.path}`,
      createdId: input.body?.id,
    };
  const result = await (once ? applyOnce(once, handle, again) : handle());
  if (response.headersSent) return;
  if (result === undefined) response.status(204).end();
  else response.status(route.status ?? 200).json(result);
}

const answerAndTidy = (route) => (request, response) =>
  answer(route, request, response).finally(() => request.file?.path && fs.rm(request.file.path, { force: true }));

export function buildRouter(routes) {
  const router = express.Router();
  for (const route of routes) {
    const readers = [route.body ? readJson : [], route.upload ? readUpload(route.upload) : []];
    router[route.method](route.path, GUARDS[route.access], readers, answerAndTidy(route));
  }
  return router;
}

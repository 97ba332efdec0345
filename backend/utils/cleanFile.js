import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import { PDF_TYPE } from '#rules/permit/document.js';
import { FILE_MEGAPIXELS, fileFault, fileType } from '#rules/sync/files.js';
import { invalid } from './errors.js';

/** A large picture takes some 200 MB while it is decoded. */
const inTurn = pLimit(2);

export const sha256 = (content) => createHash('sha256').update(content).digest('hex');

function refuse(code) {
  throw invalid({ file: code });
}

/** Only the pixels are written again, turned upright: where and when it was taken are left behind. */
async function redrawn(bytes, type) {
  const { default: sharp } = await import('sharp');
  const picture = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await picture.metadata().catch(() => refuse('broken_file'));
  if (width * height > FILE_MEGAPIXELS * 1e6) refuse('file_too_large');
  const output = type === 'image/png' ? picture.rotate().png() : picture.rotate().jpeg({ quality: 90 });
  return output.toBuffer().catch(() => refuse('broken_file'));
}

/** An uploaded attachment's `content` as it is kept, and the `facts` for its record; or a 422. */
export async function cleanFile(bytes) {
  const fault = fileFault(bytes);
  if (fault) refuse(fault);
  const type = fileType(bytes);
  const content = type === PDF_TYPE ? bytes : await inTurn(() => redrawn(bytes, type));
  return { content, facts: { file_type: type, file_size: content.length, file_sha256: sha256(content) } };
}

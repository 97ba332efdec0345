import { copyText } from './links';
import { shareFile } from './shareFile';

export const sharingWay = ({ file }) => (navigator.canShare?.({ files: [file] }) ? 'together' : 'download');

export async function sharePhoto({ file }, caption) {
  if (sharingWay({ file }) === 'download') {
    if (caption) await copyText(caption);
    await shareFile({ name: file.name, mimeType: file.type, content: file });
    return true;
  }
  try {
    await navigator.share({ files: [file], ...(caption && { text: caption }) });
    return true;
  } catch (error) {
    if (error.name === 'AbortError') return false;
    throw error;
  }
}

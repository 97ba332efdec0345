/** A page opens beside the app; other schemes go to the system. A browser never says whether one was taken. */
export async function openUrl(url) {
  if (/^https?:/i.test(url)) window.open(url, '_blank', 'noopener,noreferrer');
  else window.open(url, '_self');
  return true;
}

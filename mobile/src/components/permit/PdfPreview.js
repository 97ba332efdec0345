import { PDF_TYPE } from '@visitor-companion/rules/permit/document.js';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { fileAt } from '#services/storage/fileAt';
import { layout } from '#styles/layout';
import { OpenElsewhere } from './OpenElsewhere';

const GRANT_READ_PERMISSION = 1;

const openInViewer = (uri) =>
  startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: PDF_TYPE,
    flags: GRANT_READ_PERMISSION,
  });

/** Android's WebView cannot draw a PDF, so the system's viewer does. */
function SystemViewer({ uri, openAtOnce }) {
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (openAtOnce) openInViewer(uri).catch(() => setFailed(true));
  }, [uri, openAtOnce]);
  return <OpenElsewhere failed={failed} onOpen={() => void openInViewer(uri).catch(() => setFailed(true))} />;
}

/**
 * A PDF, filling its parent. `file` is what `pickFile` gave, or `{stored}` with a name in `files`; on the web it may
 * also be `{part}` with the bytes. Where another app has to show it, `openAtOnce` does so without a tap.
 */
export function PdfPreview({ file, title, openAtOnce }) {
  const uri = file.uri ?? fileAt(file.stored).uri;
  if (Platform.OS === 'android') return <SystemViewer uri={uri} openAtOnce={openAtOnce} />;
  return (
    <WebView
      aria-label={title}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      style={layout.fill}
    />
  );
}

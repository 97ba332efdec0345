import { PDF_TYPE } from '@visitor-companion/rules/permit/document.js';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { openOnAndroid } from '#services/shareFile';
import { fileAt } from '#services/storage/fileAt';
import { layout } from '#styles/layout';
import { OpenElsewhere } from './OpenElsewhere';

/** Android's WebView cannot draw a PDF, so the system's viewer does. */
function SystemViewer({ uri, openAtOnce }) {
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (openAtOnce) openOnAndroid(uri, PDF_TYPE).catch(() => setFailed(true));
  }, [uri, openAtOnce]);
  return (
    <OpenElsewhere failed={failed} onOpen={() => void openOnAndroid(uri, PDF_TYPE).catch(() => setFailed(true))} />
  );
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

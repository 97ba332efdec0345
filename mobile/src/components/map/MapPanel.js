import { boundsOf, hasPosition } from '@visitor-companion/rules/map/view.js';
import { Suspense, useCallback, useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { radius } from '#styles/theme';
import { Notice } from '../Notice';
import { onDemand } from '../onDemand';
import { Spinner } from '../StateViews';
import { googleMap } from './googleIfKeyed';
import { StreetsOffer } from './StreetsOffer';

const NONE = [];
const GOOGLE_PATIENCE_MS = 10_000;

const LoadedSketch = onDemand(() => import('./Sketch'), Spinner);

function Sketch(props) {
  const t = useText();
  return (
    <ErrorBoundary fallback={<Notice tone="neutral">{t('map.failed')}</Notice>}>
      <LoadedSketch {...props} />
    </ErrorBoundary>
  );
}

/** Google's map loads hidden under the sketch and replaces it once loaded, since on a phone it never reports a failure. */
function GoogleOverSketch({ Google, ...props }) {
  const [state, setState] = useState('loading');
  const loaded = useCallback(() => setState((last) => (last === 'loading' ? 'shown' : last)), []);
  const failed = useCallback(() => setState('failed'), []);
  useEffect(() => {
    if (state !== 'loading') return undefined;
    const timer = setTimeout(failed, GOOGLE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [state, failed]);

  return (
    <>
      {state !== 'failed' && (
        <View aria-hidden={state !== 'shown'} style={StyleSheet.absoluteFill}>
          <ErrorBoundary fallback={null} onError={failed}>
            <Suspense>
              <Google {...props} onLoad={loaded} onFail={failed} />
            </Suspense>
          </ErrorBoundary>
        </View>
      )}
      {state !== 'shown' && <Sketch {...props} />}
    </>
  );
}

/**
 * The app's one map: Google's where this platform has a key and it loads, and otherwise its own, which needs no network.
 *
 *   markers         `{id, lat, lng, title, label?, colour?}`, the most important first. `label` is a number or
 *                   a letter to write in the pin
 *   lines           `{points, colour?, dotted?}`. Google's map draws no dots
 *   you             a fix from `useLocation`
 *   onPressMarker   is given the marker
 *   around          a point to open on, where there are no markers
 *   onCentre        is given the point in the middle, as the map moves
 *   height          for a map inside a page that scrolls. Without it the map fills its parent
 *   children        are laid over the map
 */
export function MapPanel({
  markers: given = NONE,
  lines = NONE,
  you,
  around,
  onPressMarker,
  onCentre,
  height,
  children,
}) {
  const offline = useOffline();
  const markers = useMemo(() => given.filter(hasPosition), [given]);
  const bounds = boundsOf({ markers: around ? [around] : markers, lines, you });
  const props = { markers, lines, you, around, bounds, onPressMarker, onCentre, inPage: Boolean(height) };
  const Google = offline ? undefined : googleMap();

  return (
    <>
      <View style={[styles.panel, height ? [styles.inPage, { height }] : layout.fill]}>
        {Google ? <GoogleOverSketch Google={Google} {...props} /> : <Sketch {...props} />}
        {children}
      </View>
      <StreetsOffer lasting />
    </>
  );
}

const styles = StyleSheet.create({ panel: { overflow: 'hidden' }, inPage: { borderRadius: radius.card } });

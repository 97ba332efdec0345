import { fitView, panned, toFrame, zoomed } from '@visitor-companion/rules/map/view.js';
import { useCallback, useMemo, useRef, useState } from 'react';

const SLOP = 6;
/** How far the drawing slides under a finger, in pixels, and how much it stretches, before it is laid out afresh. */
export const SLIDE = 128;
const STRETCH = 1.5;
const KEY_STEP = 64;
const KEYS = { ArrowLeft: [1, 0], ArrowRight: [-1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };

/** Where the fingers are, and how far apart. */
function grip({ nativeEvent }) {
  const [first = nativeEvent, second = first] = nativeEvent.touches ?? [];
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

function isNear(view, laid) {
  const { x, y } = toFrame(view, laid);
  const stretch = Math.max(view.scale / laid.scale, laid.scale / view.scale);
  return Math.max(Math.abs(x), Math.abs(y)) < SLIDE && stretch < STRETCH;
}

/**
 * A sketch's `view`, which fits `bounds` until the visitor moves it, and the `handlers` that drag and pinch it.
 * `laid` is the view to draw for. It lags while a finger is down, so that most frames only slide what is drawn.
 */
export function useSketchView({ bounds, frame, inPage, subject }) {
  const [moved, setMoved] = useState();
  const held = useRef();
  const { south, north, west, east } = bounds;
  const fitted = useMemo(() => fitView({ south, north, west, east }, frame), [south, north, west, east, frame]);
  // A new subject, such as another day of the plan, is fitted afresh.
  const viewsOf = useCallback(
    (state) => (state?.subject === subject ? state : { view: fitted, laid: fitted }),
    [subject, fitted],
  );
  const move = useCallback(
    (change, sliding) =>
      setMoved((state) => {
        const last = viewsOf(state);
        const view = change(last.view);
        return { subject, view, laid: sliding && isNear(view, last.laid) ? last.laid : view };
      }),
    [subject, viewsOf],
  );
  const reset = useCallback(() => setMoved(undefined), []);
  const settle = () => setMoved((state) => state && { ...state, laid: state.view });

  function hold(event) {
    held.current = grip(event);
    return false;
  }

  const handlers = {
    onStartShouldSetResponderCapture: hold,
    onResponderStart: hold,
    onResponderEnd: hold,
    onResponderGrant: (event) => !hold(event),
    onMoveShouldSetResponderCapture(event) {
      if (!held.current) return false;
      const now = grip(event);
      const [across, down] = [Math.abs(now.x - held.current.x), Math.abs(now.y - held.current.y)];
      // A drag that starts up or down scrolls the page that the map is in.
      return now.spread > 0 || (inPage ? across > SLOP && across > down : across + down > SLOP);
    },
    onResponderMove(event) {
      const [last, now] = [held.current, grip(event)];
      held.current = now;
      const factor = last.spread && now.spread ? now.spread / last.spread : 1;
      move((view) => zoomed(panned(view, now.x - last.x, now.y - last.y), factor), true);
    },
    onResponderRelease: settle,
    onResponderTerminate: settle,
    onResponderTerminationRequest: () => false,
    onKeyDown(event) {
      if (!KEYS[event.key]) return;
      event.preventDefault();
      move((view) => panned(view, ...KEYS[event.key].map((step) => step * KEY_STEP)));
    },
  };

  const { view, laid } = viewsOf(moved);
  return { view, laid, moved: moved?.subject === subject, move, reset, handlers };
}

import * as Haptics from 'expo-haptics';
import { useState } from 'react';

const holds = ({ x, y, width, height }, touch) =>
  touch.absoluteX >= x && touch.absoluteX <= x + width && touch.absoluteY >= y && touch.absoluteY <= y + height;

function createDrop(onHover) {
  const cells = new Map();
  let frames = [];
  let hovered;

  function hover(day) {
    if (day === hovered) return;
    hovered = day;
    onHover(day);
    if (day) Haptics.selectionAsync().catch(() => {});
  }

  return {
    /** A ref callback for the cell of a day. */
    register(day, cell) {
      cells.set(day, cell);
      return () => void cells.delete(day);
    },
    start(fromDay) {
      frames = [];
      for (const [day, cell] of cells)
        if (day !== fromDay) cell.measureInWindow((x, y, width, height) => frames.push({ day, x, y, width, height }));
    },
    move: (touch) => hover(frames.find((frame) => holds(frame, touch))?.day),
    /** The day under the finger, if there is one. */
    end() {
      const day = hovered;
      frames = [];
      hover(undefined);
      return day;
    },
  };
}

/** Follows a dragged stop over the strip of days: `[drop, hoveredDay]`. */
export function useDayDrop() {
  const [hoveredDay, setHoveredDay] = useState();
  const [drop] = useState(() => createDrop(setHoveredDay));
  return [drop, hoveredDay];
}

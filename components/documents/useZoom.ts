import { type MouseEvent, type TouchEvent, useLayoutEffect, useRef, useState } from 'react';

/** 1 fits the page's width. */
export const ZOOM = { least: 1, readable: 2.25, most: 4, step: 1.5 };

const DOUBLE_TAP_MS = 400;

const spanOf = ({ touches }: TouchEvent) => {
  const [a, b] = [touches.item(0), touches.item(1)];
  return {
    size: Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY),
    x: (a.clientX + b.clientX) / 2,
    y: (a.clientY + b.clientY) / 2,
  };
};

/** Pinch and double tap for a scrolling frame. The web view's own zoom is off, and Android's cannot be turned on. */
export function useZoom() {
  const frame = useRef<HTMLDivElement>(null);
  const pinch = useRef({ size: 1, zoom: 1 });
  const lastTap = useRef(-Infinity);
  const [view, setView] = useState({ zoom: ZOOM.least, left: 0, top: 0 });
  useLayoutEffect(() => {
    frame.current?.scrollTo(view.left, view.top);
  }, [view]);

  /** What is at the given point of the frame stays there. */
  function zoomTo(wanted: number, { x, y } = { x: 0, y: 0 }) {
    const zoom = Math.min(ZOOM.most, Math.max(ZOOM.least, wanted));
    const { scrollLeft = 0, scrollTop = 0 } = frame.current ?? {};
    const growth = zoom / view.zoom;
    setView({ zoom, left: (scrollLeft + x) * growth - x, top: (scrollTop + y) * growth - y });
  }

  const frameProps = {
    ref: frame,
    // By the clock, because iOS sends no double click for a double tap.
    onClick({ clientX: x, clientY: y, timeStamp }: MouseEvent) {
      const isSecond = timeStamp - lastTap.current < DOUBLE_TAP_MS;
      lastTap.current = isSecond ? -Infinity : timeStamp;
      if (isSecond) zoomTo(view.zoom > ZOOM.least ? ZOOM.least : ZOOM.readable, { x, y });
    },
    onTouchStart(event: TouchEvent) {
      if (event.touches.length === 2) pinch.current = { size: spanOf(event).size, zoom: view.zoom };
    },
    onTouchMove(event: TouchEvent) {
      if (event.touches.length !== 2) return;
      const span = spanOf(event);
      zoomTo((pinch.current.zoom * span.size) / pinch.current.size, span);
    },
  };
  return { zoom: view.zoom, zoomTo, frameProps };
}

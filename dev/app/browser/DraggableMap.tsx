import type { Pin } from '@warraq/domain/pin';
import type { MovableMapProps } from '@warraq/mobile/device/device';
import { useState, type PointerEvent, type ReactNode } from 'react';

import { DrawnMap, PIXELS_PER_DEGREE } from './DrawnMap';

// Dragging with Shift held travels far enough to leave Iraq.
const SHIFT_SPEED = 2_000;

interface Drag {
  x: number;
  y: number;
  from: Pin;
}

export function DraggableMap({ focus, onMoved }: MovableMapProps): ReactNode {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [view, setView] = useState({ focus, centre: focus });
  const centre = view.focus === focus ? view.centre : focus;

  function grab(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ x: event.clientX, y: event.clientY, from: centre });
  }

  function move(event: PointerEvent): void {
    if (!drag) return;
    const degreesPerPixel = (event.shiftKey ? SHIFT_SPEED : 1) / PIXELS_PER_DEGREE;
    const lat = drag.from.lat + (event.clientY - drag.y) * degreesPerPixel;
    const lng = drag.from.lng - (event.clientX - drag.x) * degreesPerPixel;
    setView({ focus, centre: { lat, lng } });
  }

  function release(): void {
    if (drag && centre !== drag.from) onMoved(centre);
    setDrag(null);
  }

  return (
    <div className="draggable-map" onPointerDown={grab} onPointerMove={move} onPointerUp={release}>
      <DrawnMap centre={centre} origin={focus} tilePixels={720} />
    </div>
  );
}

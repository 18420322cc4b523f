export interface GestureHandlers {
  onStart(): void;
  /** Deltas are fractions of the element's width. */
  onDrag(deltaX: number, deltaY: number): void;
  /** `scale` above 1 enlarges. */
  onZoom(scale: number): void;
  /** `velocityX` is in widths per millisecond. */
  onRelease(velocityX: number): void;
}

const WHEEL_ZOOM_RATE = 0.0015;
/** A finger that rested for longer than this before lifting does not fling. */
const MAX_FLING_DELAY_MS = 80;
const VELOCITY_SMOOTHING = 0.5;

function getDistance(first: PointerEvent, second: PointerEvent): number {
  return Math.hypot(
    first.clientX - second.clientX,
    first.clientY - second.clientY,
  );
}

export function listenToGestures(
  element: HTMLElement,
  handlers: GestureHandlers,
): void {
  const lastEvents = new Map<number, PointerEvent>();
  let velocityX = 0;

  function handleDown(event: PointerEvent): void {
    element.setPointerCapture(event.pointerId);
    lastEvents.set(event.pointerId, event);
    velocityX = 0;
    handlers.onStart();
  }

  function handleMove(event: PointerEvent): void {
    const previous = lastEvents.get(event.pointerId);
    if (!previous) {
      return;
    }
    lastEvents.set(event.pointerId, event);
    const other = [...lastEvents.values()].find(last => last !== event);
    if (other) {
      const previousDistance = Math.max(getDistance(previous, other), 1);
      handlers.onZoom(getDistance(event, other) / previousDistance);
      return;
    }
    const deltaX = (event.clientX - previous.clientX) / element.clientWidth;
    const deltaY = (event.clientY - previous.clientY) / element.clientWidth;
    const elapsedMs = Math.max(event.timeStamp - previous.timeStamp, 1);
    velocityX += VELOCITY_SMOOTHING * (deltaX / elapsedMs - velocityX);
    handlers.onDrag(deltaX, deltaY);
  }

  function handleUp(event: PointerEvent): void {
    const previous = lastEvents.get(event.pointerId);
    lastEvents.delete(event.pointerId);
    if (!previous || lastEvents.size > 0) {
      return;
    }
    if (event.timeStamp - previous.timeStamp <= MAX_FLING_DELAY_MS) {
      handlers.onRelease(velocityX);
    }
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    handlers.onZoom(Math.exp(-event.deltaY * WHEEL_ZOOM_RATE));
  }

  element.addEventListener('pointerdown', handleDown);
  element.addEventListener('pointermove', handleMove);
  element.addEventListener('pointerup', handleUp);
  element.addEventListener('pointercancel', handleUp);
  element.addEventListener('wheel', handleWheel, { passive: false });
}

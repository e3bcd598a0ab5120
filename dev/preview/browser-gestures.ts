// Makes a browser resolve competing gestures as a device does.

const MAX_TAP_DISTANCE = 10;

const style = document.createElement('style');
style.textContent = `
  /* A sortable list's pan turns off touch scrolling in the whole list, where only its handles should. */
  [style*='touch-action']:has([aria-label^='Reorder ']) { touch-action: pan-y !important; }
  [aria-label^='Reorder '] { touch-action: none; }
  /* A downward drag moves a sheet unless its content can scroll that way. */
  [role='dialog'] > * { container-type: scroll-state; }
  @container not scroll-state(scrollable: top) { [role='dialog'] > * > * { touch-action: pan-down; } }
`;
document.head.append(style);

// A drag or a long press ends with a click, which would press the dragged row or a dialog that just opened.
let pointerDownEvent: PointerEvent | null = null;

function recordPointerDown(event: PointerEvent): void {
  pointerDownEvent = event;
}

function stopClickAfterGesture(event: MouseEvent): void {
  const isKeyboardClick = event.detail === 0;
  if (isKeyboardClick || !pointerDownEvent) return;

  const distance = Math.hypot(event.clientX - pointerDownEvent.clientX, event.clientY - pointerDownEvent.clientY);
  const dialog = (event.target as Element).closest('[role=dialog]');
  const isInNewDialog = dialog !== null && !dialog.contains(pointerDownEvent.target as Node);
  if (distance > MAX_TAP_DISTANCE || isInNewDialog) event.stopPropagation();
}

window.addEventListener('pointerdown', recordPointerDown, { capture: true });
window.addEventListener('click', stopClickAfterGesture, { capture: true });

// Makes a browser resolve competing gestures as a device does.

const MAX_TAP_DISTANCE = 10;

// A sortable list's pan turns off touch scrolling in the whole list, where only its handles should.
const style = document.createElement('style');
style.textContent = `
  [style*='touch-action: none']:has([aria-label^='Reorder ']) { touch-action: pan-y !important; }
  [aria-label^='Reorder '] { touch-action: none; }
`;
document.head.append(style);

// A mouse drag ends with a click, which would also press the dragged row.
let pointerDownPoint = { x: 0, y: 0 };

function recordPointerDown(event: PointerEvent): void {
  pointerDownPoint = { x: event.clientX, y: event.clientY };
}

function stopClickAfterDrag(event: MouseEvent): void {
  const isKeyboardClick = event.detail === 0;
  const distance = Math.hypot(event.clientX - pointerDownPoint.x, event.clientY - pointerDownPoint.y);
  if (!isKeyboardClick && distance > MAX_TAP_DISTANCE) event.stopPropagation();
}

window.addEventListener('pointerdown', recordPointerDown, { capture: true });
window.addEventListener('click', stopClickAfterDrag, { capture: true });

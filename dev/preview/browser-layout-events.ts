/**
 * On a device, `onLayout` also fires for a view that moves, which sortable lists rely on. react-native-web reports
 * only resizes, so this observer reports an element again when its siblings change.
 */
class SiblingAwareResizeObserver extends ResizeObserver {
  private readonly targets = new WeakSet<Element>();

  private readonly siblingObserver = new MutationObserver((mutations) => {
    for (const parent of new Set(mutations.map((mutation) => mutation.target))) {
      parent.childNodes.forEach((child) => {
        if (!(child instanceof Element) || !this.targets.has(child)) return;
        this.unobserve(child);
        this.observe(child);
      });
    }
  });

  override observe(target: Element, options?: ResizeObserverOptions): void {
    super.observe(target, options);
    this.targets.add(target);
    if (target.parentNode) this.siblingObserver.observe(target.parentNode, { childList: true });
  }

  override unobserve(target: Element): void {
    super.unobserve(target);
    this.targets.delete(target);
  }

  override disconnect(): void {
    super.disconnect();
    this.siblingObserver.disconnect();
  }
}

window.ResizeObserver = SiblingAwareResizeObserver;

import type { View } from 'react-native';

export function takeAttention(view: View, onBack: () => void): () => void {
  const element = view as unknown as HTMLElement;
  const before = document.activeElement as HTMLElement | null;
  // A field inside may have taken the focus already.
  if (!element.contains(before)) element.focus({ preventScroll: true });
  function onKey(event: KeyboardEvent) {
    if (event.key !== 'Escape' || event.repeat) return;
    event.preventDefault();
    onBack();
  }
  document.addEventListener('keydown', onKey, true);
  return () => {
    document.removeEventListener('keydown', onKey, true);
    // What lies below is inert until the next render.
    requestAnimationFrame(
      () => document.activeElement === document.body && before?.focus({ preventScroll: true }),
    );
  };
}

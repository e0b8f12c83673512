/** Names a library's modal, which takes no label, for screen readers. */
export function nameDialogAround(inside: unknown, name: string): void {
  if (inside instanceof Element)
    inside.closest('[aria-modal]')?.setAttribute('aria-label', name);
}

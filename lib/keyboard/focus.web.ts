/** Lets Tab and a screen reader begin at the heading of what has just opened, unless work goes on elsewhere. */
export function startFocusAt(heading: unknown): void {
  if (!(heading instanceof HTMLElement) || document.activeElement?.closest('main, [aria-modal]')) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

let openers: readonly Element[] = [];

/** Answers with a way to give the focus back. If a menu item had it, it goes to what opened that menu. */
export function rememberFocus(): () => void {
  const trail = [
    ...openers.filter((opener) => opener.isConnected).slice(-4),
    document.activeElement ?? document.body,
  ];
  openers = trail;
  return () => {
    const opener = trail.findLast((each) => each.isConnected);
    if (opener instanceof HTMLElement && document.activeElement?.matches('body, [aria-hidden=true] *'))
      opener.focus({ preventScroll: true });
  };
}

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

/** For when the focused row goes: answers with a way to give the focus to the row nearest to its place. */
export function rememberRow(): () => void {
  const row = document.activeElement?.closest('[role=listitem]');
  const [list, place] = [row?.closest('[role=list]'), Number(row?.ariaPosInSet)];
  const controlAt = (step: number) =>
    list?.querySelector<HTMLElement>(`[aria-posinset="${place + step}"] [tabindex]`);
  return () => {
    if (document.activeElement === document.body)
      [0, 1, -1, -2].map(controlAt).find(Boolean)?.focus({ preventScroll: true });
  };
}

// A browser gives keys to its own radios and links, but none to elements that only carry such a role.
// These follow the ARIA Authoring Practices, for every widget of the app at once.

/** A group or list that names shortcuts of its own is left to them. */
const withoutOwnKeys = ':not([aria-keyshortcuts], [aria-keyshortcuts] *)';
const choiceGroups = `[role=radiogroup]${withoutOwnKeys}, [role=tablist]`;
const menus = '[role=toolbar], [role=navigation]';
const chosen = '[aria-checked=true], [aria-selected=true], [aria-current=true]';

const verticalSteps: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };
const steps: typeof verticalSteps = { ...verticalSteps, ArrowLeft: -1, ArrowRight: 1 };

const controlsIn = (parent: Element | null | undefined) => [
  ...(parent?.querySelectorAll<HTMLElement>('[tabindex]:not([aria-disabled=true])') ?? []),
];

function neighbour(group: Element, control: HTMLElement, step: number) {
  const controls = controlsIn(group);
  return controls.at((controls.indexOf(control) + step) % controls.length);
}

function inChoiceGroup(group: Element, control: HTMLElement, key: string): boolean {
  const step = steps[key];
  const next = step
    ? neighbour(group, control, step)
    : controlsIn(group).find(({ textContent }) => /^\d$/.test(key) && textContent === key);
  next?.focus();
  if (!next?.matches(chosen)) next?.click();
  return next !== undefined;
}

function inList(row: Element, key: string): boolean {
  const step = verticalSteps[key];
  if (!step) {
    const fold = steps[key] && row.querySelector<HTMLElement>(`[aria-expanded=${key === 'ArrowLeft'}]`);
    if (fold) fold.click();
    return Boolean(fold);
  }
  // Rows are recycled, so their order in the page says nothing.
  const distance = (other: Element) => (Number(other.ariaPosInSet) - Number(row.ariaPosInSet)) * step;
  const [next] = [...(row.closest('[role=list]')?.querySelectorAll('[role=listitem]') ?? [])]
    .filter((other) => distance(other) > 0)
    .sort((one, other) => distance(one) - distance(other))
    .flatMap(controlsIn);
  next?.focus({ preventScroll: true });
  next?.closest('[role=listitem]')?.scrollIntoView({ block: 'nearest' });
  if (next?.matches('[aria-current=false]')) next.click();
  return true;
}

/** Answers whether the focused control had a use for the key. */
export function pressInWidget(control: HTMLElement, key: string): boolean {
  if (
    (key === ' ' && control.matches('[role=radio], [role=checkbox], [role=tab]')) ||
    (key === 'Enter' && control.matches('[role=link]:not([href])'))
  ) {
    control.click();
    return true;
  }
  const row = control.closest(`[role=listitem]${withoutOwnKeys}`);
  const group = control.closest(choiceGroups);
  const step = verticalSteps[key];
  if (group && !(row && step)) return inChoiceGroup(group, control, key);
  if (row) return inList(row, key);

  const menu = control.closest(menus);
  if (menu && step) neighbour(menu, control, step)?.focus();
  return Boolean(menu && step);
}

/** For the length of one press of Tab, leaves a single stop in each group and a single row in each list. */
export function narrowTabStops(): void {
  const passedOver = [...document.querySelectorAll(`${choiceGroups}, [role=list]`)].flatMap((group) => {
    const controls = controlsIn(group);
    const current =
      controls.find((control) => control === document.activeElement) ??
      controls.find((control) => control.closest(chosen)) ??
      controls[0];
    const stop = group.matches(choiceGroups) ? current : current?.closest('[role=listitem]');
    return controls.filter((control) => control.tabIndex === 0 && !stop?.contains(control));
  });
  for (const control of passedOver) control.tabIndex = -1;
  setTimeout(() => passedOver.forEach((control) => (control.tabIndex = 0)));
}

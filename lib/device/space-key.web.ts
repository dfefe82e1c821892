const ROLES = /^(checkbox|combobox|menuitem|radio|switch|tab)$/;

function press(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!ROLES.test(target.getAttribute('role') ?? '')) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** react-native-web gives the space bar to buttons only. Returns the way to stop. */
export function pressWithSpace(): () => void {
  document.addEventListener('keydown', press);
  return () => document.removeEventListener('keydown', press);
}

/** A phone's system already gives the space bar to whichever control has the focus. */
export function pressWithSpace(): () => void {
  return () => undefined;
}

export function restartAtHome(): void {
  location.assign('/');
}

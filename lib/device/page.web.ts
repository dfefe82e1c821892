export function describePage(title: string, language: string): void {
  document.title = `${title} · Leerna`;
  document.documentElement.lang = language;
}

/** Only a browser has a page to name. */
export function describePage(_title: string, _language: string): void {}

/** Without its namespace, an SVG draws inside a web page but not as an image. */
export function declaresSvg(text: string): boolean {
  return /<svg\s[^>]*xmlns=["']http:\/\/www\.w3\.org\/2000\/svg["']/.test(text);
}

/** The root URL serves Expo's manifest to phones, so the preview has a page of its own. */
export function getPreviewUrl(port: number): string {
  return `http://localhost:${port}/preview.html`;
}

/** The `[/]` mark in a 24 × 24 view box, drawn with a stroke width of 2. The app icons use it too. */
export const LOGO_PATH = 'M7 3H3v18h4M17 3h4v18h-4M14 8l-4 8';

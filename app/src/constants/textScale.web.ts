const DEFAULT_ROOT_PIXELS = 16;

/** Pixel sizes ignore the browser's font size setting unless it is applied. */
export const TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_ROOT_PIXELS;

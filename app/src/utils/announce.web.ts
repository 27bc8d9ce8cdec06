const SPOKEN_WITHIN_MS = 3000;

// A live region is only heard if it was on the page before its text changed.
const region = document.body.appendChild(document.createElement('div'));
region.ariaLive = 'polite';
region.style.cssText =
  'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

/** Has the screen reader say `text` once, without moving its focus. */
export function announce(text: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = text;
  setTimeout(() => line.remove(), SPOKEN_WITHIN_MS);
}

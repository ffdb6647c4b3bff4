import { createElement, type IconNode } from 'lucide';
import { tones, type Tone } from '../src/theme/tokens';

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`The page has no element with id "${id}"`);
  }
  return element;
}

/** Hides the element when there is no text. Unchanged text is not written, or a screen reader would repeat it. */
export function setText(id: string, text: string | null = null): void {
  const element = getElement(id);
  element.hidden = text === null;
  if (element.textContent !== (text ?? '')) {
    element.textContent = text;
  }
}

/** Sets `--tone` and `--tone-tint` for the element and its descendants. */
export function setTone(id: string, tone: Tone): void {
  const { style } = getElement(id);
  style.setProperty('--tone', `var(--color-${tones[tone].foreground})`);
  style.setProperty('--tone-tint', `var(--color-${tones[tone].background})`);
}

export function setIcon(id: string, icon: IconNode): void {
  getElement(id).replaceChildren(
    createElement(icon, { 'aria-hidden': 'true' }),
  );
}

export function subscribeToVisibility(
  listener: (isVisible: boolean) => void,
): () => void {
  const handleChange = () => listener(!document.hidden);
  document.addEventListener('visibilitychange', handleChange);
  return () => document.removeEventListener('visibilitychange', handleChange);
}

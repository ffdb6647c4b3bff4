import { darkTheme, lightTheme, mapColors, shadows } from '../src/theme/tokens';

function setVariables(prefix: string, values: Record<string, string>): void {
  for (const [name, value] of Object.entries(values)) {
    document.documentElement.style.setProperty(`--${prefix}-${name}`, value);
  }
}

/** Publishes the app's tokens as CSS variables, such as `--color-card`, and follows the colour scheme. */
export function applyTheme(): void {
  const darkScheme = matchMedia('(prefers-color-scheme: dark)');
  const setColors = () =>
    setVariables('color', (darkScheme.matches ? darkTheme : lightTheme).colors);
  darkScheme.addEventListener('change', setColors);
  setColors();
  setVariables('map', mapColors);
  setVariables('shadow', shadows);
}

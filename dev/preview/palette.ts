import { darkColors, lightColors } from '@betimes/theme';

const variables = (tokens: object, prefix = '-'): string =>
  Object.entries(tokens)
    .map(([name, value]: [string, string | object]) =>
      typeof value === 'string'
        ? `${prefix}-${name}: ${value};`
        : variables(value, `${prefix}-${name}`),
    )
    .join('');

/** Gives the preview's style sheets the app's colours, as `--ground`, `--calm-text` and so on. */
export function applyPalette(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root { ${variables(lightColors)} }
    @media (prefers-color-scheme: dark) { :root { ${variables(darkColors)} } }
  `);
  document.adoptedStyleSheets.push(sheet);
}

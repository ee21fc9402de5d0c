import { Appearance, BackHandler } from 'react-native';

// On a phone a text input has no focus outline, and a multiline one grows with its text.
const PREVIEW_CSS = `
  body * { font-family: Inter, sans-serif !important; }
  input, textarea, [tabindex='-1'] { outline: none; }
  textarea { field-sizing: content; }
`;

/** Fills in what react-native-web lacks, so that src/ needs no browser branch. */
export function prepareBrowserPreview(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PREVIEW_CSS;
  document.head.append(styleElement);

  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  };
  // The browser implementation logs an error on each call.
  BackHandler.addEventListener = () => ({ remove() {} });
}

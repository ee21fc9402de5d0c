import { Appearance, BackHandler } from 'react-native';

// A phone draws no focus outline around a text input; the app's own border shows the focus.
const PREVIEW_CSS = `
  body * { font-family: Inter, sans-serif !important; }
  input, textarea { outline: none; }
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

import { setStringAsync } from 'expo-clipboard';

import { playLightHaptic } from './haptics';
import { showToast } from './toast';

export async function copyText(text: string): Promise<void> {
  playLightHaptic();
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? 'Copied' : "Couldn't copy the text.", {
    tone: isCopied ? 'success' : 'error',
  });
}

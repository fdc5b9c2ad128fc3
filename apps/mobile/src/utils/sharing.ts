import * as Clipboard from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { Share } from 'react-native';
import { toast } from '@/stores/overlays';

export async function copyCode(code: string): Promise<void> {
  await Clipboard.setStringAsync(code);
  toast('Код скопирован');
}

/** Opens the share sheet with the code and a link that fills it in. Where there is no sheet, it copies them. */
export async function shareInvite(code: string): Promise<void> {
  const message = `Давайте копить бонусы вместе в «Лукошке»! Код семьи: ${code}\n${createURL('join', { queryParams: { code } })}`;
  try {
    await Share.share({ message });
  } catch {
    await Clipboard.setStringAsync(message);
    toast('Приглашение скопировано');
  }
}

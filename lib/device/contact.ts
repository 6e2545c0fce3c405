import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

/** The first number in the field, without its punctuation or an extension. */
function dialable(phone: string): string {
  const [number = ''] = /\+?[\s(]*\d[\d\s().-]*/.exec(phone.replace(/^(\s*\+[\d\s]+)\(0\)/, '$1')) ?? [];
  return number.replace(/[^\d+]/g, '');
}

export const call = (phone: string) => openURL(`tel:${dialable(phone)}`);

export const writeEmail = (address: string) =>
  openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);

export function writeSms(phone: string, message: string) {
  return openURL(
    `sms:${dialable(phone)}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}`,
  );
}

export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // Browsers report a cancelled sheet as an error.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  }
}

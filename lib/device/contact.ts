import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

export const call = (digits: string) => openURL(`tel:${digits}`);

export const writeEmail = (address: string) =>
  openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);

export function writeSms(digits: string, message: string) {
  return openURL(`sms:${digits}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}`);
}

export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // Browsers report a cancelled sheet as an error.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  }
}

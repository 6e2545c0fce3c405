import { openURL } from 'expo-linking';
import { Platform, Share, type ShareAction } from 'react-native';

export const call = (digits: string) => openURL(`tel:${digits}`);

const queryOf = (fields: Record<string, string>) =>
  Object.entries(fields)
    .map(([name, value], index) => `${index === 0 ? '?' : '&'}${name}=${encodeURIComponent(value)}`)
    .join('');

export function writeEmail(address: string, letter?: { subject: string; body: string }) {
  const query = letter ? queryOf({ ...letter, body: letter.body.replace(/\n/g, '\r\n') }) : '';
  return openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}${query}`);
}

/** The app's own link, which opens no web address. With no number, WhatsApp asks whom it is for. */
export const writeWhatsApp = (phone: string | null, text: string) =>
  openURL(`whatsapp://send${queryOf(phone ? { phone, text } : { text })}`);

export function writeSms(digits: string, message: string) {
  return openURL(`sms:${digits}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}`);
}

/** False when the user closed the sheet, which Android does not report. */
export async function shareText(message: string): Promise<boolean> {
  try {
    const result: ShareAction | undefined = await Share.share({ message });
    return result?.action !== 'dismissedAction';
  } catch (error) {
    // Browsers report a cancelled sheet as an error.
    if (error instanceof Error && error.name === 'AbortError') return false;
    throw error;
  }
}

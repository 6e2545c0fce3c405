import { shareText, writeEmail, writeSms, writeWhatsApp } from '@/lib/device/contact';
import type { Client } from '@/lib/rules/entities';
import { useSession } from '@/stores/session';
import { withNumber } from './dialling';

export const CHANNELS = ['sms', 'whatsApp', 'email', 'share'] as const;
export type Channel = (typeof CHANNELS)[number];

export const channelsFor = ({ phone, email }: Client) =>
  CHANNELS.filter((channel) => channel === 'share' || (channel === 'email' ? email : phone) !== '');

/** Hands a message to one of the phone's own apps. False when the user turned back first. */
export async function handOver(
  channel: Channel,
  { phone, email }: Client,
  message: string,
): Promise<boolean> {
  const { t, region } = useSession.getState().locale;
  switch (channel) {
    case 'sms':
      return withNumber(phone, (digits) => writeSms(digits, message));
    case 'whatsApp': {
      const { internationalDigits } = await import('@/lib/rules/phoneNumbers');
      return withNumber(phone, (digits) => writeWhatsApp(internationalDigits(digits, region), message));
    }
    case 'email':
      await writeEmail(email, { subject: t('remind.subject'), body: message });
      return true;
    case 'share':
      return shareText(message);
  }
}

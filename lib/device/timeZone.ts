import { getCalendars } from 'expo-localization';
import { followTimeZone } from '@/lib/rules/localTime';

const phoneZone = () => getCalendars()[0].timeZone;

const ZONE_AT_START = phoneZone();

export function followPhoneTimeZone(): void {
  const zone = phoneZone();
  try {
    followTimeZone(zone === ZONE_AT_START ? null : zone);
  } catch (error) {
    // A zone that Intl does not know must not stop the app. The engine has it after a restart.
    console.warn(error);
  }
}

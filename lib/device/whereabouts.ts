import { Platform } from 'react-native';

export type Whereabouts = 'ios' | 'android' | 'browser' | 'browserKept';

export const whereabouts = async (): Promise<Whereabouts> => (Platform.OS === 'ios' ? 'ios' : 'android');

/** A phone never clears an app's records to make room. */
export async function askToKeepRecords(): Promise<void> {}

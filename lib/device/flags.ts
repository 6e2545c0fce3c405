import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Language, LANGUAGES } from '@/lib/rules/entities';

// The database decides both: an iOS device backup brings it back without these. They are read only
// when the database cannot be.

export const readOnboardingFlag = async () => (await AsyncStorage.getItem('onboardingDone')) === 'true';

export async function readLanguageFlag(): Promise<Language | undefined> {
  const stored = await AsyncStorage.getItem('language');
  return LANGUAGES.find((language) => language === stored);
}

export const saveFlags = (language: Language) =>
  AsyncStorage.multiSet([
    ['onboardingDone', 'true'],
    ['language', language],
  ]);

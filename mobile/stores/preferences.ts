import AsyncStorage from '@react-native-async-storage/async-storage';
import { pickLanguage, type Language } from '@stewardry/contract';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  language: Language;
  /** The server that a phone's user chose in place of the build's own. */
  serverUrl: string | null;
  /** The institutions whose set-up checklist the user has hidden. */
  checklistHiddenIn: string[];
}

function firstPreferences(): Preferences {
  const deviceLanguages = getLocales().map(({ languageTag }) => languageTag);
  return { language: pickLanguage(deviceLanguages.join()), serverUrl: null, checklistHiddenIn: [] };
}

export const usePreferences = create<Preferences>()(
  persist(firstPreferences, {
    name: 'stewardry.preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}

export function useRightToLeft(): boolean {
  return useLanguage() === 'ar';
}

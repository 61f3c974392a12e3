import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Urbanist_500Medium } from '@expo-google-fonts/urbanist/500Medium';
import { Urbanist_600SemiBold } from '@expo-google-fonts/urbanist/600SemiBold';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

export const fontFiles: Record<string, FontSource> = {
  ...(Ionicons.font as Record<string, FontSource>),
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
  Urbanist_500Medium,
  Urbanist_600SemiBold,
  Urbanist_700Bold,
};

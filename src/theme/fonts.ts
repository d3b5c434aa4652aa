import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { SourceSerif4_600SemiBold_Italic } from '@expo-google-fonts/source-serif-4/600SemiBold_Italic';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import type { Face } from './typography';

const FONT_FILES: Record<`wingseed-${Face}`, number> = {
  'wingseed-regular': SourceSans3_400Regular,
  'wingseed-strong': SourceSans3_600SemiBold,
  'wingseed-book': SourceSerif4_400Regular,
  'wingseed-book-strong': SourceSerif4_600SemiBold,
  'wingseed-latin': SourceSerif4_400Regular_Italic,
  'wingseed-latin-strong': SourceSerif4_600SemiBold_Italic,
};

export const loadFonts = (): Promise<void> => loadAsync({ ...FONT_FILES, ...Ionicons.font });

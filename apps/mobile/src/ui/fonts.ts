import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium';
import { loadAsync } from 'expo-font';

export const fonts = {
  sans: 'Figtree-Regular',
  sansBold: 'Figtree-SemiBold',
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifMedium: 'Literata-Medium',
};

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.sans]: Figtree_400Regular,
    [fonts.sansBold]: Figtree_600SemiBold,
    [fonts.serif]: Literata_400Regular,
    [fonts.serifItalic]: Literata_400Regular_Italic,
    [fonts.serifMedium]: Literata_500Medium,
  });
}

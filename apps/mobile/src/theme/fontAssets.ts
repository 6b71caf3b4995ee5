import Ionicons from "@expo/vector-icons/Ionicons";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { Syne_700Bold } from "@expo-google-fonts/syne/700Bold";
import { fonts } from "./typography";

export const fontAssets = {
  ...Ionicons.font,
  [fonts.regular]: IBMPlexSans_400Regular,
  [fonts.medium]: IBMPlexSans_500Medium,
  [fonts.semibold]: IBMPlexSans_600SemiBold,
  [fonts.mono]: IBMPlexMono_500Medium,
  [fonts.wordmark]: Syne_700Bold,
};

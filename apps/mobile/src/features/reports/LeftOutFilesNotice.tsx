import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { LeftOutFile } from "@/api/generated";
import { Notice } from "@/components";
import { useIsAdmin } from "@/features/session";
import { spacing } from "@/theme";

export function LeftOutFilesNotice({ files }: { files: LeftOutFile[] }) {
  const chooser = useIsAdmin() ? "you choose" : "an admin chooses";
  const [file] = files;
  if (!file) return null;

  const content =
    files.length === 1
      ? {
          title: `${file.fileName} is left out`,
          message: `It repeats an earlier file, and counts once ${chooser} what to do with it.`,
          action: { label: "Review file", onPress: () => router.navigate(`/files/${file.id}`) },
        }
      : {
          title: `${files.length} files are left out`,
          message: `They repeat earlier files, and count once ${chooser} what to do with them.`,
          action: { label: "Review files", onPress: () => router.navigate("/files") },
        };
  return (
    <View style={styles.notice}>
      <Notice tone="warning" {...content} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });

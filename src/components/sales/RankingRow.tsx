import type { ReactNode } from "react";
import { View } from "react-native";
import { CoverTile } from "@/src/components/ui/CoverTile";
import { Typography } from "@/src/components/ui/Typography";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = {
  publication: { title: string; cover_url: string | null };
  caption: string;
  trailing: ReactNode;
};

export function RankingRow({ publication, caption, trailing }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <CoverTile title={publication.title} coverUrl={publication.cover_url} />
      <View style={styles.texts}>
        <Typography variant="strong" numberOfLines={2}>
          {publication.title}
        </Typography>
        <Typography variant="caption">{caption}</Typography>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.md,
    padding: space.md,
  },
  texts: { flexGrow: 1, flexBasis: "35%" },
}));

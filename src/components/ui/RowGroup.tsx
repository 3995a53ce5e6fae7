import { Children, isValidElement, type ReactNode } from "react";
import { View, type Role } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { GroupTitle } from "./GroupTitle";

type Props = {
  title?: string;
  role?: Role;
  "aria-label"?: string;
  children: ReactNode;
  testID?: string;
};

export function RowGroup({ title, role, "aria-label": label = title, children, testID }: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group} testID={testID}>
      {title ? <GroupTitle title={title} /> : null}
      <View role={role} aria-label={role && label} style={styles.rows}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, shadow, size, space }) => ({
  group: { gap: space.sm },
  rows: { borderRadius: corner.md, backgroundColor: color.sheet, boxShadow: shadow.card },
  divided: { borderTopWidth: size.border, borderTopColor: color.well },
}));

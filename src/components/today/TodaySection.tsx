import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { createThemedStyles } from "@/src/hooks/use-theme";

type Props = ComponentProps<typeof SectionHeading> & { children: ReactNode };

export function TodaySection({ children, testID, ...headingProps }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section} testID={testID}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  section: { gap: space.sm },
}));

import { createThemedStyles } from "@/src/hooks/use-theme";
import { Typography } from "./Typography";

type Props = { title: string };

export function GroupTitle({ title }: Props) {
  const styles = useStyles();
  return (
    <Typography role="heading" variant="overline" style={styles.title}>
      {title}
    </Typography>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  title: { marginTop: space.xs, marginHorizontal: space.xs },
}));

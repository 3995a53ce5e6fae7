import { useAnnouncement } from "@/src/hooks/ui/use-announcement";
import { Typography } from "./Typography";

type Props = { message: string | null | undefined; testID?: string };

export function FieldError({ message, testID }: Props) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Typography role="alert" variant="label" color="red" testID={testID}>
      {message}
    </Typography>
  );
}

import { Notice } from "@/src/components/ui/Notice";
import { useReturnDeadline } from "@/src/hooks/returns/use-return-deadline";

type Props = { deadline: string };

export function ReturnDeadlineNotice({ deadline }: Props) {
  const { tone, description, timeLeft } = useReturnDeadline(deadline);
  return (
    <Notice
      tone={tone}
      icon="time-outline"
      text={timeLeft ? `${description} · ${timeLeft}` : description}
      testID="return-deadline"
    />
  );
}

import type { NewsTopic } from "@dawnstand/contract";
import { IconDisc } from "@/src/components/ui/IconDisc";

type Props = { topic: NewsTopic };

export function NewsTopicDisc({ topic }: Props) {
  if (topic === "delivery") return <IconDisc icon="megaphone-outline" tone="amber" />;
  return <IconDisc icon="newspaper-outline" />;
}

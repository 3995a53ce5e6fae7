import type { NewsTopic } from "@dawnstand/contract";
import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from "typeorm";
import { DistributorEntity } from "./distributor.entity.ts";

@Entity("news")
@Index("news_by_date", ["distributor_id", "published_at", "id"])
@Check("topic_is_known", "topic IN ('product', 'delivery')")
export class NewsEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column("text")
  topic!: NewsTopic;

  @Column("text")
  title!: string;

  @Column({ type: "text", default: "" })
  body!: string;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  published_at!: Date;

  @ManyToOne(() => DistributorEntity)
  @JoinColumn({ name: "distributor_id" })
  distributor!: DistributorEntity;
}

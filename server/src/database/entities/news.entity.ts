import type { NewsTopic } from "@dawnstand/contract";
import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("news")
export class NewsEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column("text")
  topic!: NewsTopic;

  @Column("text")
  title!: string;

  @Column("text")
  body!: string;

  @Column("timestamptz")
  published_at!: Date;
}

import type { ProductKind } from "@dawnstand/contract";
import { Column, Entity, PrimaryGeneratedColumn } from "typeorm";

@Entity("products")
export class ProductEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column("text")
  barcode!: string;

  @Column("text")
  title!: string;

  @Column("text")
  description!: string;

  @Column("integer")
  edition!: number;

  @Column("date")
  edition_date!: string;

  @Column("numeric")
  price!: string;

  @Column("text", { nullable: true })
  cover_url!: string | null;

  @Column("text")
  kind!: ProductKind;

  @Column("boolean")
  orderable!: boolean;
}

import type { ProductKind } from "@dawnstand/contract";
import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  type ColumnOptions,
} from "typeorm";
import { DistributorEntity } from "./distributor.entity.ts";

/** PostgreSQL derives these columns. A query loads one only by naming it. */
const DERIVED_COLUMN: ColumnOptions = {
  nullable: true,
  select: false,
  insert: false,
  update: false,
};

@Entity("products")
@Index("products_by_title", ["distributor_id", "title", "edition_date"])
@Index("products_by_edition", ["publication_id", "edition"])
// On (id) INCLUDE (publication_id, edition_date, edition).
@Index("products_by_id", { synchronize: false })
// On (distributor_id, kind, edition_date, id) INCLUDE (publication_id, title, edition).
@Index("current_products_by_date", { synchronize: false })
// On (distributor_id, edition_date, id) INCLUDE (kind, search_title).
@Index("products_by_date", { synchronize: false })
// On (title_key, edition_date, id) INCLUDE (kind).
@Index("products_by_title_key", { synchronize: false })
// On (publication_id, edition_date, id) INCLUDE (title_key, text_key, kind).
@Index("products_by_publication", { synchronize: false })
// On (distributor_id, barcode_main_code) INCLUDE (barcode_add_on, edition_date, kind, id).
@Index("products_by_barcode", { synchronize: false })
@Check("title_is_not_blank", "btrim(title) <> ''")
@Check("edition_date_is_in_range", "edition_date BETWEEN '1900-01-01' AND '2999-12-31'")
@Check("price_is_not_negative", "price >= 0 AND price <> 'NaN'")
@Check("kind_is_known", "kind IN ('current', 'replacement', 'future')")
export class ProductEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  @Column("uuid")
  distributor_id!: string;

  @Column({ type: "text", default: "" })
  barcode!: string;

  @Column("text")
  title!: string;

  @Column({ type: "text", default: "" })
  description!: string;

  @Column("integer")
  edition!: number;

  @Column("date")
  edition_date!: string;

  @Column({ type: "numeric", precision: 10, scale: 2 })
  price!: string;

  @Column({ type: "text", nullable: true })
  cover_url!: string | null;

  @Column({ type: "text", default: "current" })
  kind!: ProductKind;

  @Column({ type: "boolean", default: true })
  orderable!: boolean;

  @Column({ type: "text", nullable: true })
  publication_code!: string | null;

  /** Written by `join_publications`. */
  @Column({ type: "uuid", ...DERIVED_COLUMN })
  joined_publication_id?: string | null;

  @Column({ type: "uuid", insert: false, update: false })
  publication_id!: string;

  @Column({ type: "text", ...DERIVED_COLUMN })
  search_title?: string;

  @Column({ type: "text", ...DERIVED_COLUMN })
  search_text?: string;

  @Column({ type: "uuid", ...DERIVED_COLUMN })
  title_key?: string;

  @Column({ type: "uuid", ...DERIVED_COLUMN })
  text_key?: string;

  @Column({ type: "text", ...DERIVED_COLUMN, collation: "C" })
  barcode_main_code?: string | null;

  @Column({ type: "text", ...DERIVED_COLUMN, collation: "C" })
  barcode_add_on?: string | null;

  @ManyToOne(() => DistributorEntity)
  @JoinColumn({ name: "distributor_id" })
  distributor!: DistributorEntity;
}

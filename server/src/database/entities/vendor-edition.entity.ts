import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from "typeorm";
import { ProductEntity } from "./product.entity.ts";
import { VendorEntity } from "./vendor.entity.ts";

/**
 * The paging order of a vendor's editions. Written by `index_vendor_edition`. Concurrent writers
 * can each add a row for one edition, so a reader keeps the lowest `id`.
 */
@Entity("vendor_editions")
@Index("vendor_editions_by_product", ["product_id", "vendor_id"])
// On (vendor_id, sort_date DESC, sort_title, product_id).
@Index("vendor_editions_by_date", { synchronize: false })
// On (pos_id, sort_date DESC, sort_title, product_id).
@Index("vendor_editions_by_pos_and_date", { synchronize: false })
export class VendorEditionEntity {
  @PrimaryGeneratedColumn("identity", { type: "bigint", generatedIdentity: "ALWAYS" })
  id!: string;

  @Column("uuid")
  vendor_id!: string;

  /** Null for an edition known only from a return. */
  @Column({ type: "uuid", nullable: true })
  pos_id!: string | null;

  @Column("uuid")
  product_id!: string;

  @Column("date")
  sort_date!: string;

  @Column("text")
  sort_title!: string;

  @ManyToOne(() => VendorEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "vendor_id" })
  vendor!: VendorEntity;

  @ManyToOne(() => ProductEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}

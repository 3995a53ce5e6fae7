import {
  Check,
  Column,
  Entity,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  ViewColumn,
  ViewEntity,
} from "typeorm";
import { PointOfSaleEntity } from "./point-of-sale.entity.ts";
import { ProductEntity } from "./product.entity.ts";

/**
 * One request for a publication's regular supply. Its figures never change, so that the back office
 * confirms only what it read: an edit is a new row, and a waiting one becomes `replaced`.
 */
@Entity("standing_orders")
@Index("standing_orders_by_pos", ["pos_id"])
@Index("standing_orders_by_product", ["product_id"])
@Check("state_is_known", "state IN ('requested', 'confirmed', 'declined', 'replaced')")
export class StandingOrderEntity {
  @PrimaryGeneratedColumn("uuid")
  id!: string;

  /** Insertion order. */
  @Column({ type: "bigint", generated: "identity", insert: false, update: false })
  seq!: string;

  @Column("uuid")
  vendor_id!: string;

  @Column("uuid")
  pos_id!: string;

  /** Any edition of the publication, whose `publication_id` can change with a catalog edit. */
  @Column("uuid")
  product_id!: string;

  @Column("date")
  from_date!: string;

  /** Monday to Sunday. */
  @Column({ type: "integer", array: true })
  quantities!: number[];

  @Column({ type: "date", nullable: true })
  pause_from!: string | null;

  @Column({ type: "date", nullable: true })
  pause_to!: string | null;

  @Column({ type: "text", default: "requested" })
  state!: "requested" | "confirmed" | "declined" | "replaced";

  @Column({ type: "text", nullable: true })
  note!: string | null;

  @Column({ type: "timestamptz", precision: 3, default: () => "now()" })
  requested_at!: Date;

  @Column({ type: "timestamptz", precision: 3, nullable: true })
  answered_at!: Date | null;

  @ManyToOne(() => PointOfSaleEntity, { onDelete: "CASCADE" })
  @JoinColumn([
    {
      name: "vendor_id",
      referencedColumnName: "vendor_id",
      foreignKeyConstraintName: "point_of_sale_belongs_to_vendor",
    },
    { name: "pos_id", referencedColumnName: "id" },
  ])
  point_of_sale!: PointOfSaleEntity;

  @ManyToOne(() => ProductEntity, { onDelete: "CASCADE" })
  @JoinColumn({ name: "product_id" })
  product!: ProductEntity;
}

/** The copies of each edition that a point of sale's confirmed standing orders call for. */
@ViewEntity("standing_order_copies", { synchronize: false })
export class StandingOrderCopiesEntity {
  @ViewColumn()
  vendor_id!: string;

  @ViewColumn()
  pos_id!: string;

  @ViewColumn()
  product_id!: string;

  @ViewColumn()
  edition_date!: string;

  @ViewColumn()
  copies!: number;
}

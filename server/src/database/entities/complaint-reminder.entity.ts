import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from "typeorm";
import { SubscriberComplaintEntity } from "./subscriber-complaint.entity.ts";

/** A queued e-mail. `enqueue_complaint_reminder` adds one whenever a complaint becomes new. */
@Entity("complaint_reminders")
@Index("complaint_reminders_by_due_time", ["due_at"])
@Index("complaint_reminders_by_complaint", ["complaint_id"])
export class ComplaintReminderEntity {
  @PrimaryGeneratedColumn("identity", { type: "bigint", generatedIdentity: "ALWAYS" })
  id!: string;

  @Column("uuid")
  complaint_id!: string;

  @Column("timestamptz")
  due_at!: Date;

  @Column({ type: "integer", default: 0 })
  attempt_count!: number;

  @ManyToOne(() => SubscriberComplaintEntity, { createForeignKeyConstraints: false })
  @JoinColumn({ name: "complaint_id" })
  complaint!: SubscriberComplaintEntity | null;
}

import type { CalendarDate, Language } from "@dawnstand/contract";
import { prepareStatement } from "../database/index.ts";

export interface Reminder {
  id: string;
  email: string;
  language: Language;
  subscriber_name: string;
  product_title: string;
  issue_date: CalendarDate;
}

// A later row for the same complaint means that it was answered and reopened in between.
const SENDABLE_REMINDERS_SQL = `
  SELECT r.id, r.due_at, c.vendor_id, c.subscriber_id, c.product_id, c.issue_date, p.language,
    normalize_email(v.auth_subject) AS email
  FROM complaint_reminders r
  JOIN subscriber_complaints c ON c.id = r.complaint_id AND c.state = 'new'
  JOIN vendor_preferences p ON p.vendor_id = c.vendor_id AND p.complaint_emails
  JOIN vendors v ON v.id = c.vendor_id AND v.active
  WHERE r.due_at <= now()
    AND NOT EXISTS (
      SELECT FROM complaint_reminders later
      WHERE later.complaint_id = r.complaint_id AND later.id > r.id)`;

export const deleteObsoleteReminders = prepareStatement(`
  DELETE FROM complaint_reminders WHERE id IN (
    SELECT id FROM complaint_reminders
    WHERE due_at <= now() AND id NOT IN (SELECT id FROM (${SENDABLE_REMINDERS_SQL}) sendable)
    LIMIT 10000 FOR UPDATE SKIP LOCKED)`);

/**
 * Leases all due reminders of one vendor by moving their `due_at` forward, which hides them from
 * other processes. If this process dies, they become due again when the lease ends.
 */
export const leaseNextReminders = prepareStatement<Reminder>(`
  WITH sendable AS (${SENDABLE_REMINDERS_SQL})
  UPDATE complaint_reminders leased SET due_at = now() + interval '2 minutes'
  FROM sendable
  JOIN subscribers ON subscribers.id = sendable.subscriber_id
  JOIN products ON products.id = sendable.product_id
  WHERE leased.id = sendable.id AND leased.due_at <= now()
    AND sendable.vendor_id = (SELECT vendor_id FROM sendable ORDER BY due_at LIMIT 1)
  RETURNING leased.id, sendable.email, sendable.language, sendable.issue_date,
    subscribers.name AS subscriber_name, products.title AS product_title`);

export const deleteReminders = prepareStatement(
  "DELETE FROM complaint_reminders WHERE id = ANY ($1::bigint[])",
);

export const scheduleRetry = prepareStatement(`
  UPDATE complaint_reminders SET due_at = now() + interval '15 seconds'
  WHERE id = ANY ($1::bigint[])`);

import type { MigrationInterface, QueryRunner } from "typeorm";

/** Unlike a plain sum, this is null if any line with copies has an unknown `unit_cost`. */
function sumCosts(copyCount: string): string {
  return `CASE WHEN count(*) FILTER (WHERE ${copyCount} > 0 AND unit_cost IS NULL) = 0
    THEN coalesce(sum(${copyCount} * unit_cost), 0.00) END`;
}

export class CreateWaitingWorkViews1799479984563 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE VIEW orders_to_pick AS
        SELECT orders.vendor_id, auth_subject AS vendor, orders.id AS order_id, number, type, state,
          pos_id, code AS stand, submitted_at
        FROM orders
        JOIN vendors ON vendors.id = orders.vendor_id
        JOIN points_of_sale ON points_of_sale.id = pos_id
        WHERE state IN ('submitted', 'accepted');

      -- A credit note may name the order too, and is not its bill.
      CREATE VIEW orders_to_bill AS
        SELECT vendor_id, auth_subject AS vendor, orders.id AS order_id, number,
          (delivered_at AT TIME ZONE time_zone)::date AS delivered_on,
          (SELECT ${sumCosts("coalesce(delivered_qty, qty)")}
           FROM order_lines WHERE order_id = orders.id) AS amount
        FROM orders
        JOIN vendors ON vendors.id = vendor_id
        JOIN distributors ON distributors.id = distributor_id
        WHERE state = 'delivered' AND billable
          AND NOT EXISTS (SELECT FROM account_movements WHERE order_id = orders.id AND debit >= credit);

      CREATE VIEW threads_to_answer AS
        WITH thread (vendor_id, thread_type, thread_id, subject, closed_at) AS (
          SELECT orders.vendor_id, 'order_complaint', complaint.id,
            format('Order %s: %s', number, reason), closed_at
          FROM order_complaints AS complaint JOIN orders ON orders.id = order_id
          UNION ALL
          SELECT complaint.vendor_id, 'subscriber_complaint', complaint.id,
            format('%s, %s', name, issue_date), NULL
          FROM subscriber_complaints AS complaint JOIN subscribers ON subscribers.id = subscriber_id
          WHERE state <> 'resolved'
          UNION ALL
          SELECT vendor_id, 'return', returns.id, format('Return of %s to %s', period_start, period_end), NULL
          FROM returns JOIN return_forms ON return_forms.id = form_id
        )
        SELECT vendor_id, auth_subject AS vendor, thread_type, thread_id, subject, body, sent_at
        FROM thread JOIN vendors ON vendors.id = vendor_id, LATERAL (
          SELECT author, body, sent_at FROM messages WHERE thread_id = thread.thread_id
          ORDER BY sent_at DESC, seq DESC LIMIT 1
        ) AS last_message
        WHERE author = 'vendor' AND (closed_at IS NULL OR sent_at > closed_at);

      CREATE VIEW returns_to_check AS
        SELECT vendor_id, auth_subject AS vendor, returns.id AS return_id, period_end, submitted_at,
          copy_count
        FROM returns
        JOIN vendors ON vendors.id = vendor_id
        JOIN return_forms ON return_forms.id = form_id
        WHERE state = 'submitted';

      CREATE VIEW returns_to_credit AS
        SELECT vendor_id, auth_subject AS vendor, returns.id AS return_id, period_end, cover_value, amount
        FROM returns
        JOIN vendors ON vendors.id = vendor_id
        JOIN return_forms ON return_forms.id = form_id, LATERAL (
          SELECT coalesce(sum(counted_qty * unit_price), 0.00) AS cover_value,
            ${sumCosts("counted_qty")} AS amount
          FROM return_lines WHERE return_id = returns.id
        ) AS totals
        WHERE state = 'checked'
          AND NOT EXISTS (SELECT FROM account_movements WHERE return_id = returns.id AND debit = 0);

      CREATE VIEW vendor_balances AS
        SELECT vendors.id AS vendor_id, auth_subject AS vendor, vendors.name, balance,
          greatest(-balance - not_overdue, 0.00) AS overdue
        FROM vendors JOIN distributors ON distributors.id = distributor_id, LATERAL (
          SELECT coalesce(sum(credit - debit), 0.00) AS balance, coalesce(sum(debit) FILTER (
            WHERE coalesce(due_date, date) >= (SELECT (now() AT TIME ZONE time_zone)::date)), 0) AS not_overdue
          FROM account_movements WHERE vendor_id = vendors.id
        ) AS totals;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP VIEW vendor_balances, returns_to_credit, returns_to_check, threads_to_answer,
        orders_to_bill, orders_to_pick;
    `);
  }
}

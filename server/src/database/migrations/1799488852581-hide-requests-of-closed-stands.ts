import type { MigrationInterface, QueryRunner } from "typeorm";

const buildView = (condition: string) => `
  CREATE OR REPLACE VIEW standing_orders_to_confirm AS
    SELECT request.vendor_id, auth_subject AS vendor, request.id AS request_id, pos_id,
      code AS stand, product_id, title, from_date, quantities, pause_from, pause_to, requested_at, (
        SELECT quantities FROM standing_orders JOIN products AS named ON named.id = product_id
        WHERE pos_id = request.pos_id AND state = 'confirmed'
          AND named.publication_id = products.publication_id
        ORDER BY seq DESC LIMIT 1
      ) AS confirmed_quantities
    FROM standing_orders AS request
    JOIN vendors ON vendors.id = request.vendor_id
    JOIN points_of_sale ON points_of_sale.id = pos_id
    JOIN products ON products.id = product_id
    WHERE ${condition}`;

export class HideRequestsOfClosedStands1799488852581 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(buildView("state = 'requested' AND closed_at IS NULL"));
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(buildView("state = 'requested'"));
  }
}

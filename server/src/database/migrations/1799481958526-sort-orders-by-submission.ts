import type { MigrationInterface, QueryRunner } from "typeorm";

/** A draft takes its position in the list of orders when it is submitted. */
export class SortOrdersBySubmission1799481958526 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    const sortKey = "coalesce(submitted_at, created_at), number";
    await queryRunner.query(`
      DROP INDEX orders_by_creation, orders_by_state, orders_by_type, orders_placed_by_vendor;
      CREATE INDEX orders_by_date ON orders (vendor_id, ${sortKey});
      ${buildFilterIndexes(sortKey)}
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    const sortKey = "created_at, number";
    await queryRunner.query(`
      DROP INDEX orders_by_date, orders_by_state, orders_by_type, orders_placed_by_vendor;
      CREATE INDEX orders_by_creation ON orders (vendor_id, ${sortKey});
      ${buildFilterIndexes(sortKey)}
    `);
  }
}

function buildFilterIndexes(sortKey: string): string {
  return `
    CREATE INDEX orders_by_state ON orders (vendor_id, state, ${sortKey});
    CREATE INDEX orders_by_type ON orders (vendor_id, type, ${sortKey});
    CREATE INDEX orders_placed_by_vendor ON orders (vendor_id, ${sortKey}) WHERE origin = 'vendor';`;
}

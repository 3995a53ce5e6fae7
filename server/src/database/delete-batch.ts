import type { EntityManager, EntityTarget, FindOptionsWhere, ObjectLiteral } from "typeorm";

const BATCH_ROW_COUNT = 5000;

/**
 * Deletes up to `BATCH_ROW_COUNT` rows that match `where`, skipping those that another transaction
 * has locked. Returns true when more may remain.
 */
export async function deleteBatch<Entity extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Entity>,
  where: FindOptionsWhere<Entity>,
): Promise<boolean> {
  const batch = manager
    .createQueryBuilder(entity, "batch")
    .select("batch.ctid")
    .where(where)
    .limit(BATCH_ROW_COUNT)
    .setLock("pessimistic_write")
    .setOnLocked("skip_locked");
  const { affected } = await manager
    .createQueryBuilder()
    .delete()
    .from(entity)
    .where(`ctid = ANY (ARRAY(${batch.getQuery()}))`, batch.getParameters())
    .execute();
  return affected === BATCH_ROW_COUNT;
}

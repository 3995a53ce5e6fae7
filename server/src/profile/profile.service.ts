import type {
  Language,
  PreferenceChanges,
  VendorPreferences,
  VendorProfile,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, IsNull, Not, Or } from "typeorm";
import { SessionEntity } from "../database/entities/session.entity.ts";
import { VendorPreferencesEntity } from "../database/entities/vendor-preferences.entity.ts";
import { VendorEntity } from "../database/entities/vendor.entity.ts";
import { WriteTransactions } from "../database/index.ts";
import type { Identity } from "../http/identity.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";
import { resolveLanguage } from "../http/language.ts";

@Injectable()
export class ProfileService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  async getProfile(identity: Identity, acceptLanguage?: string): Promise<VendorProfile> {
    if (!identity.vendor) throw new NotFoundError();
    const { distributor, preferences, ...vendor } = await this.manager
      .createQueryBuilder(VendorEntity, "vendor")
      .innerJoinAndSelect("vendor.distributor", "distributor")
      .leftJoinAndSelect("vendor.preferences", "preferences")
      .where({ id: identity.vendor.id })
      .getOneOrFail();
    const language = resolveLanguage(identity.vendor.language, acceptLanguage);
    if (!preferences) await this.recordSessionLanguage(identity.sessionId, language);
    return {
      id: vendor.id,
      auth_subject: vendor.auth_subject,
      name: vendor.name,
      distributor_id: vendor.distributor_id,
      phone: vendor.phone,
      active: vendor.active,
      distributor: {
        id: distributor.id,
        name: distributor.name,
        time_zone: distributor.time_zone,
        currency: distributor.currency,
      },
      preferences: {
        language,
        complaint_emails: preferences?.complaint_emails ?? true,
      },
      now: new Date().toISOString(),
    };
  }

  /** A preference that `changes` omits keeps its value. */
  savePreferences(scope: VendorScope, changes: PreferenceChanges): Promise<VendorPreferences> {
    return this.writes.run(scope, async (manager) => {
      const owner = { vendor_id: scope.vendorId };
      await manager
        .createQueryBuilder()
        .insert()
        .into(VendorPreferencesEntity)
        .values({ ...owner, language: scope.language, ...changes })
        .orUpdate(Object.keys({ ...owner, ...changes }), ["vendor_id"])
        .execute();
      const saved = await manager.findOneByOrFail(VendorPreferencesEntity, owner);
      return { language: saved.language, complaint_emails: saved.complaint_emails };
    });
  }

  private async recordSessionLanguage(sessionId: string, language: Language): Promise<void> {
    const isOutdated = { id: sessionId, language: Or(IsNull(), Not(language)) };
    await this.manager.update(SessionEntity, isOutdated, { language });
  }
}

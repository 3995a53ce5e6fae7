import type { VendorPreferences, VendorProfile } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { VendorPreferencesEntity } from "../database/entities/vendor-preferences.entity.ts";
import { prepareStatement, WriteTransactions } from "../database/index.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";
import { resolveLanguage } from "../http/language.ts";
import type { Identity } from "../sessions/identity-loader.ts";

type ProfileRow = Omit<VendorProfile, "preferences" | "now"> & { complaint_emails: boolean };

const selectProfile = prepareStatement<ProfileRow>(`
  SELECT v.id, v.auth_subject, v.name, v.distributor_id, v.phone, v.active,
    json_build_object('id', d.id, 'name', d.name, 'time_zone', d.time_zone, 'currency', d.currency)
      AS distributor,
    coalesce(p.complaint_emails, false) AS complaint_emails
  FROM vendors v
  JOIN distributors d ON d.id = v.distributor_id
  LEFT JOIN vendor_preferences p ON p.vendor_id = v.id
  WHERE v.id = $1`);

@Injectable()
export class ProfileService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  async getProfile({ vendor }: Identity, acceptLanguage?: string): Promise<VendorProfile> {
    if (!vendor) throw new NotFoundError();
    const [row] = await selectProfile(this.manager, [vendor.id]);
    if (!row) throw new NotFoundError();

    const { complaint_emails, ...profile } = row;
    const language = resolveLanguage(vendor.language, acceptLanguage);
    return {
      ...profile,
      preferences: { language, complaint_emails },
      now: new Date().toISOString(),
    };
  }

  savePreferences(scope: VendorScope, preferences: VendorPreferences): Promise<VendorPreferences> {
    return this.writes.run(scope, async (manager) => {
      const row = { ...preferences, vendor_id: scope.vendorId };
      await manager.upsert(VendorPreferencesEntity, row, ["vendor_id"]);
      return preferences;
    });
  }
}

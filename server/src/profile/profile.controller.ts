import {
  preferenceChangesSchema,
  vendorPreferencesSchema,
  vendorProfileSchema,
  type PreferenceChanges,
  type VendorPreferences,
  type VendorProfile,
} from "@dawnstand/contract";
import { Body, Controller, Get, Headers, Put } from "@nestjs/common";
import { ApiHeader } from "@nestjs/swagger";
import { AllowAnyToken } from "../http/access.ts";
import { CurrentIdentity, type Identity } from "../http/identity.ts";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { ProfileService } from "./profile.service.ts";

@Controller("me")
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  @AllowAnyToken()
  @ApiHeader({ name: "accept-language", required: false })
  @RespondsWith(vendorProfileSchema)
  getProfile(
    @CurrentIdentity() identity: Identity,
    @Headers("accept-language") acceptLanguage?: string,
  ): Promise<VendorProfile> {
    return this.profiles.getProfile(identity, acceptLanguage);
  }

  @Put("preferences")
  @RespondsWith(vendorPreferencesSchema)
  savePreferences(
    @Scope() scope: VendorScope,
    @Body({ schema: preferenceChangesSchema }) body: PreferenceChanges,
  ): Promise<VendorPreferences> {
    return this.profiles.savePreferences(scope, body);
  }
}

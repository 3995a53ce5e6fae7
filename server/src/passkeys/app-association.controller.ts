import { Controller, Get } from "@nestjs/common";
import { z } from "zod";
import { AllowAnonymous } from "../http/access.ts";
import { RespondsWith } from "../http/index.ts";
import { Settings } from "../settings.ts";

const appleAssociationSchema = z.object({
  webcredentials: z.object({ apps: z.array(z.string()) }),
});

const assetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.literal("android_app"),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

/** iOS and Android read these files before they let an app use this domain's passkeys. */
@Controller(".well-known")
export class AppAssociationController {
  constructor(private readonly settings: Settings) {}

  @Get("apple-app-site-association")
  @AllowAnonymous()
  @RespondsWith(appleAssociationSchema)
  getAppleAssociation(): z.infer<typeof appleAssociationSchema> {
    return { webcredentials: { apps: this.settings.iosAppIds } };
  }

  @Get("assetlinks.json")
  @AllowAnonymous()
  @RespondsWith(assetLinksSchema)
  getAssetLinks(): z.infer<typeof assetLinksSchema> {
    const { androidPackage, androidCertFingerprints } = this.settings;
    if (!androidPackage) return [];
    return [
      {
        relation: [
          "delegate_permission/common.handle_all_urls",
          "delegate_permission/common.get_login_creds",
        ],
        target: {
          namespace: "android_app",
          package_name: androidPackage,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ];
  }
}

import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  CodeGenerator,
  withAppBuildGradle,
  withGradleProperties,
  withInfoPlist,
} from "expo/config-plugins";
import { z } from "zod";
import { version } from "./package.json";

const DAY_PAPER_COLOR = "#FAE8D0";
const NIGHT_PAPER_COLOR = "#1F1512";
const ACCENT_COLOR = "#A3432A";
/** Google Play accepts no higher one. */
const MAX_VERSION_CODE = 2_100_000_000;

const PERMISSION_PROMPTS = {
  en: {
    NSCameraUsageDescription: "Dawnstand uses the camera to scan the barcodes of your titles.",
    NSLocationWhenInUseUsageDescription:
      "Dawnstand uses your location to put your point of sale on the map.",
    NSMotionUsageDescription:
      "Dawnstand’s location feature supports motion data, but the app never reads it.",
  },
  es: {
    NSCameraUsageDescription:
      "Dawnstand usa la cámara para escanear los códigos de barras de tus títulos.",
    NSLocationWhenInUseUsageDescription:
      "Dawnstand usa tu ubicación para situar tu punto de venta en el mapa.",
    NSMotionUsageDescription:
      "La función de ubicación de Dawnstand admite datos de movimiento, pero la app nunca los lee.",
  },
};

const httpsUrlSchema = z
  .string("is required")
  .regex(/^https:\/\/[^\s/]\S*$/i, "must be an https:// URL");

const buildSettingsSchema = z.object({
  APPLICATION_ID: z.string().default("app.dawnstand.vendor"),
  BUILD_NUMBER: z
    .string()
    .regex(/^[1-9]\d*$/, "must be a positive integer")
    .transform(Number)
    .pipe(z.number().max(MAX_VERSION_CODE, `must be at most ${MAX_VERSION_CODE}`))
    .default(1),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, "must be 10 capital letters and digits")
    .optional(),
  ANDROID_KEYSTORE_FILE: z.string().optional(),
  ANDROID_KEY_ALIAS: z.string().default("upload"),
});

const releaseUrlsSchema = z.object({
  EXPO_PUBLIC_API_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: httpsUrlSchema.optional(),
  EXPO_PUBLIC_ANDROID_UPDATE_URL: httpsUrlSchema.optional(),
  EXPO_PUBLIC_IOS_UPDATE_URL: httpsUrlSchema.optional(),
});

/** Throws an error that names each invalid setting. An empty value counts as unset. */
function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const entries = Object.entries(process.env).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`);
  throw new Error(messages.join("\n"));
}

/** Fails `expo prebuild` and a production bundle. Other commands, such as type generation, run. */
function withReleaseUrlCheck(config: ExpoConfig): ExpoConfig {
  function checkUrls<Config>(checkedConfig: Config): Config {
    readSettings(releaseUrlsSchema);
    return checkedConfig;
  }
  // Gradle and Xcode bundle after `expo prebuild`, possibly in another environment.
  if (process.env.NODE_ENV === "production") checkUrls(config);
  return withInfoPlist(withGradleProperties(config, checkUrls), checkUrls);
}

function quoteForGroovy(text: string): string {
  return `'${text.replace(/['\\]/g, "\\$&")}'`;
}

/** Gradle reads the passwords from its environment, so that no generated file holds them. */
function withAndroidSigning(config: ExpoConfig): ExpoConfig {
  const { ANDROID_KEYSTORE_FILE, ANDROID_KEY_ALIAS } = readSettings(buildSettingsSchema);
  if (!ANDROID_KEYSTORE_FILE) return config;
  return withAppBuildGradle(config, (gradleConfig) => {
    gradleConfig.modResults.contents = CodeGenerator.mergeContents({
      src: gradleConfig.modResults.contents,
      newSrc: `android {
    signingConfigs {
        release {
            storeFile rootDir.parentFile.toPath().resolve(${quoteForGroovy(ANDROID_KEYSTORE_FILE)}).toFile()
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias ${quoteForGroovy(ANDROID_KEY_ALIAS)}
            keyPassword System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}`,
      tag: "release-signing",
      anchor: /^dependencies \{/,
      offset: 0,
      comment: "//",
    }).contents;
    return gradleConfig;
  });
}

/** iOS offers a passkey only for a host that the app names here. */
function getAssociatedDomains(apiUrl: string | undefined): string[] {
  return apiUrl ? [`webcredentials:${new URL(apiUrl).hostname}`] : [];
}

/** The default of 6 MB would leave a large vendor's outbox little room beside a full cache. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "50",
    );
    return gradleConfig;
  });
}

/** `rootDirectory` is the path from the Expo project to the repository root. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const { APPLICATION_ID, APPLE_TEAM_ID, BUILD_NUMBER } = readSettings(buildSettingsSchema);
  const imageDirectory = `${rootDirectory}/assets/images`;
  return withLargerAsyncStorage({
    name: "Dawnstand",
    slug: "dawnstand",
    version,
    scheme: "dawnstand",
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: ACCENT_COLOR,
    icon: `${imageDirectory}/icon.png`,
    locales: { en: { ios: PERMISSION_PROMPTS.en }, es: { ios: PERMISSION_PROMPTS.es } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      appleTeamId: APPLE_TEAM_ID,
      associatedDomains: getAssociatedDomains(process.env.EXPO_PUBLIC_API_URL),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // A debug build needs local networking to load its bundle from Metro.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // The cache holds subscribers' addresses, and a restored outbox would replay old writes.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    plugins: [
      "expo-router",
      "@rnmapbox/maps",
      "@react-native-community/datetimepicker",
      // iOS 27 stops an app that lacks the scene life cycle at launch.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      ["expo-localization", { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-camera",
        {
          cameraPermission: PERMISSION_PROMPTS.en.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: PERMISSION_PROMPTS.en.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // expo-location links CoreMotion, so the App Store rejects an upload without it.
          motionUsagePermission: PERMISSION_PROMPTS.en.NSMotionUsageDescription,
        },
      ],
      [
        "expo-splash-screen",
        {
          image: `${imageDirectory}/splash.png`,
          imageWidth: 160,
          backgroundColor: DAY_PAPER_COLOR,
          dark: { image: `${imageDirectory}/splash.png`, backgroundColor: NIGHT_PAPER_COLOR },
        },
      ],
    ],
    experiments: { typedRoutes: true },
  });
}

export default function createReleaseConfig(): ExpoConfig {
  return withReleaseUrlCheck(withAndroidSigning(createAppConfig(".")));
}

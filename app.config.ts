import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

const APPLICATION_ID = process.env.APPLICATION_ID ?? "app.dawnstand.vendor";
const DAY_PAPER_COLOR = "#FAE8D0";
const NIGHT_PAPER_COLOR = "#1F1512";
const ACCENT_COLOR = "#A3432A";

const PERMISSION_PROMPTS = {
  en: {
    NSCameraUsageDescription: "Dawnstand uses the camera to scan the barcodes of your titles.",
    NSLocationWhenInUseUsageDescription:
      "Dawnstand uses your location to put your point of sale on the map.",
  },
  es: {
    NSCameraUsageDescription:
      "Dawnstand usa la cámara para escanear los códigos de barras de tus títulos.",
    NSLocationWhenInUseUsageDescription:
      "Dawnstand usa tu ubicación para situar tu punto de venta en el mapa.",
  },
};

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
      "20",
    );
    return gradleConfig;
  });
}

/** `rootDirectory` is the path from the Expo project to the repository root. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const imageDirectory = `${rootDirectory}/assets/images`;
  return withLargerAsyncStorage({
    name: "Dawnstand",
    slug: "dawnstand",
    version: "1.0.0",
    scheme: "dawnstand",
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: ACCENT_COLOR,
    icon: `${imageDirectory}/icon.png`,
    locales: { en: { ios: PERMISSION_PROMPTS.en }, es: { ios: PERMISSION_PROMPTS.es } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: getAssociatedDomains(process.env.EXPO_PUBLIC_API_URL),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // A debug build needs local networking to load its bundle from Metro.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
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
          motionUsagePermission: false,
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

export default createAppConfig(".");

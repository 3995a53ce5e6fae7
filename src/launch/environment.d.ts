declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_ANDROID_UPDATE_URL?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_IOS_UPDATE_URL?: string;
    EXPO_PUBLIC_MAPBOX_TOKEN?: string;
    EXPO_PUBLIC_PRIVACY_POLICY_URL?: string;
  }
}

declare namespace NodeJS {
  interface ProcessEnv {
    APPLICATION_ID?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_MAPBOX_TOKEN?: string;
  }
}

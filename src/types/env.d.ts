/** Values that react-native-dotenv inlines. babel.config.js lists the names that may be imported. */
declare module '@env' {
  export const HALQA_APP_STORE_URL: string | undefined;
  export const HALQA_FIREBASE_API_KEY: string | undefined;
  export const HALQA_FIREBASE_APP_ID: string | undefined;
  export const HALQA_FIREBASE_PROJECT_ID: string | undefined;
  export const HALQA_FUNCTIONS_REGION: string | undefined;
  export const HALQA_INVITE_HOST: string | undefined;
  export const HALQA_PLAY_STORE_URL: string | undefined;
  export const HALQA_PORT_OFFSET: string | undefined;
  export const HALQA_RECITATION_BASE_URL: string | undefined;
}

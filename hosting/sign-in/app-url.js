/** The Sign In route, under the `scheme` of the app config. */
export const APP_URL = 'cytally://sign-in';

/** Build settings and device facts, constant for the life of the process. */
export interface ConfigService {
  /** Absolute base URL of the API, without a trailing slash. */
  apiUrl: string;
  /** Base URL of campaign and sign-in links, without a trailing slash. */
  publicUrl: string;
  appVersion: string;
  /** BCP 47 tag of the device's preferred locale, such as `pt-BR`. */
  localeTag: string;
  /** IANA name of the device's time zone. */
  timeZone: string;
  /** When false, `views.MapView` draws nothing and screens show a list instead. */
  hasMapsKey: boolean;
}

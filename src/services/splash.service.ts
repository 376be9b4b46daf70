export interface SplashService {
  /** Fades out the launch screen. */
  hideSplash(): Promise<void>;
}

import type { Unsubscribe } from './subscription';

export interface LinksService {
  /** Resolves with the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs that open the app while it is running. */
  onUrl(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` in the browser or the app that handles it. */
  openUrl(url: string): Promise<void>;
}

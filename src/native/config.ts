import Config from 'react-native-config';
import { getLocales, getTimeZone } from 'react-native-localize';
import { version } from '../../app.json';
import type { ConfigService } from '../services/config.service';

function normalizeBaseUrl(url = '') {
  return url.replace(/\/+$/, '');
}

export function createConfigService(): ConfigService {
  return {
    apiUrl: normalizeBaseUrl(Config.API_URL),
    publicUrl: normalizeBaseUrl(Config.PUBLIC_URL),
    appVersion: version,
    localeTag: getLocales()[0]?.languageTag ?? 'en-US',
    timeZone: getTimeZone(),
    hasMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY),
  };
}

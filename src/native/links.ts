import { Linking } from 'react-native';
import type { LinksService } from '../services/links.service';

export const linksService: LinksService = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
};

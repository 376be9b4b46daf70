import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { usePreferences } from '../stores/StoresContext';
import { getLinkRoute } from './getLinkRoute';

/** Opens a received sign-in link. For the first screen of a stack that has `SignInLink`. */
export function useOpenSignInLink(): void {
  const navigation = useNavigation();
  const token = usePreferences(state => state.pendingSignInToken);
  const setToken = usePreferences(state => state.setPendingSignInToken);

  useEffect(() => {
    if (token) {
      setToken(null);
      navigation.navigate('SignInLink', { token });
    }
  }, [token, setToken, navigation]);
}

/** Opens a campaign or staff link, including one that arrived before sign-in. */
export function useOpenPendingLink(): void {
  const navigation = useNavigation();
  const link = usePreferences(state => state.pendingLink);
  const setPendingLink = usePreferences(state => state.setPendingLink);

  useEffect(() => {
    if (!link) {
      return;
    }
    setPendingLink(null);
    navigation.navigate(...getLinkRoute(link));
  }, [link, setPendingLink, navigation]);
}

/** Opens the ticket or the map that a tapped notification is about. */
export function useOpenNotifications(): void {
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(
    () =>
      push.onMessage(({ data: { redemptionId, campaignId } = {} }) => {
        if (redemptionId) {
          navigation.navigate('Ticket', { redemptionId });
        } else if (campaignId) {
          navigation.navigate('CampaignMap', { campaignId });
        }
      }),
    [push, navigation],
  );
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { DestinationLink } from '../libs/links/appLink';
import { parseAppLink, parseTypedCode } from '../libs/links/parseAppLink';
import { useServices } from '../services/ServicesContext';
import { useApi } from './ApiContext';
import { createCampaignQuery } from './campaigns';
import { readBody } from './client';
import { hasErrorCode } from './errors';

function ignoreNotFound(error: unknown) {
  if (hasErrorCode(error, 'not_found')) {
    return null;
  }
  throw error;
}

/** Resolves a scanned or typed link, slug or invitation code. Null means that it is unknown. */
export function useLookUpCodeMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { publicUrl } = useServices().config;

  const findCampaign = (slug: string) =>
    queryClient
      .fetchQuery({ ...createCampaignQuery(api, slug), retry: false })
      .catch(ignoreNotFound);

  const findReferral = (token: string) =>
    readBody(
      api.GET('/referrals/{token}', { params: { path: { token } } }),
    ).catch(ignoreNotFound);

  async function lookUpTypedCode(
    text: string,
  ): Promise<DestinationLink | null> {
    const { slug, referralToken } = parseTypedCode(text);
    if (slug && (await findCampaign(slug))) {
      return { type: 'campaign', slug };
    }
    const referral = referralToken && (await findReferral(referralToken));
    return referral
      ? { type: 'campaign', slug: referral.campaignSlug, referralToken }
      : null;
  }

  async function lookUpCode(text: string): Promise<DestinationLink | null> {
    const link = parseAppLink(text, publicUrl);
    switch (link?.type) {
      case 'campaign':
        // Without an answer the link still opens: Join offers Retry away from the poster.
        return findCampaign(link.slug).then(
          campaign => campaign && link,
          () => link,
        );
      case 'staffInvitation':
        return link;
      default:
        return lookUpTypedCode(text);
    }
  }

  return useMutation({ mutationFn: lookUpCode });
}

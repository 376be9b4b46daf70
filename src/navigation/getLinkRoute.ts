import type { DestinationLink } from '../libs/links/appLink';
import type { RootRoutes } from './types';

type LinkRoute =
  | ['CampaignJoin', RootRoutes['CampaignJoin']]
  | ['StaffInvitation', RootRoutes['StaffInvitation']];

/** The arguments of `navigate` or `replace` that open `link`. */
export function getLinkRoute(link: DestinationLink): LinkRoute {
  return link.type === 'campaign'
    ? ['CampaignJoin', { slug: link.slug, referralToken: link.referralToken }]
    : ['StaffInvitation', { token: link.token }];
}

import slugify from 'slugify';
import * as v from 'valibot';
import { limits } from '../api/limits.gen';
import type { Campaign, Schemas, User } from '../api/types';
import { getCampaignArea } from '../libs/geo/campaignArea';
import type { Coordinates } from '../libs/geo/coordinates';
import { DAY_MS, HOUR_MS } from '../libs/units';
import { getApplicationValues } from './applicationForm';
import type { FieldRules } from './fieldRules';
import { formatDecimalInput } from './numberInput';

const DEFAULT_DURATION_MS = 7 * DAY_MS;
const DEFAULT_RADIUS_KM = 1;

export interface CampaignValues {
  name: string;
  description: string;
  organizerName: string;
  organizerType: Campaign['organizerType'];
  coverImageUrl: string;
  center: Coordinates | null;
  radiusKm: string;
  timeZone: string;
  startsAt: string;
  endsAt: string;
  slug: string;
  pickupInstructions: string;
  rulesText: string;
}

export function createCampaignSchema(
  rules: FieldRules,
  now: number,
  saved?: Campaign,
): v.GenericSchema<CampaignValues, Schemas['CampaignCreation']> {
  const { t, createTextRule } = rules;
  return v.pipe(
    v.object({
      name: rules.title,
      description: createTextRule(limits.CampaignDescription),
      organizerName: rules.title,
      organizerType: rules.organizerType,
      coverImageUrl: v.string(),
      center: rules.position,
      radiusKm: rules.createDecimalRule(limits.AreaRadiusKm),
      timeZone: v.string(),
      startsAt: v.string(),
      endsAt: rules.createFutureTimeRule(now, saved?.endsAt),
      slug: v.pipe(
        createTextRule(limits.Slug),
        v.regex(new RegExp(limits.Slug.pattern), t('rule.slug')),
      ),
      pickupInstructions: createTextRule(limits.PickupInstructions),
      rulesText: createTextRule(limits.RulesText),
    }),
    v.forward(
      v.partialCheck(
        [['startsAt'], ['endsAt']],
        ({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt),
        t('errors:field.ends_before_start'),
      ),
      ['endsAt'],
    ),
    v.transform(({ center, ...fields }) => ({
      ...fields,
      centerLat: center.lat,
      centerLng: center.lng,
    })),
  );
}

/** A week from the current hour, so that a campaign is playable as soon as it is published. */
export function getNewCampaignValues(
  user: User,
  timeZone: string,
  now: number,
): CampaignValues {
  const { organizationName, organizerType } = getApplicationValues(user);
  const startTime = now - (now % HOUR_MS);
  return {
    name: '',
    description: '',
    organizerName: organizationName,
    organizerType,
    coverImageUrl: '',
    center: null,
    radiusKm: String(DEFAULT_RADIUS_KM),
    timeZone,
    startsAt: new Date(startTime).toISOString(),
    endsAt: new Date(startTime + DEFAULT_DURATION_MS).toISOString(),
    slug: '',
    pickupInstructions: '',
    rulesText: '',
  };
}

export function getCampaignValues(
  campaign: Campaign,
  deviceLocale: string,
): CampaignValues {
  return {
    name: campaign.name,
    description: campaign.description,
    organizerName: campaign.organizerName,
    organizerType: campaign.organizerType,
    coverImageUrl: campaign.coverImageUrl ?? '',
    center: getCampaignArea(campaign).center,
    radiusKm: formatDecimalInput(campaign.radiusKm, deviceLocale),
    timeZone: campaign.timeZone,
    startsAt: campaign.startsAt,
    endsAt: campaign.endsAt,
    slug: campaign.slug,
    pickupInstructions: campaign.pickupInstructions ?? '',
    rulesText: campaign.rulesText ?? '',
  };
}

export function suggestSlug(name: string): string {
  return slugify(name, { lower: true, strict: true })
    .slice(0, limits.Slug.maxLength)
    .replace(/-$/, '');
}

import * as v from 'valibot';
import { limits } from '../api/limits.gen';
import { REFERRAL_COINS } from '../api/referrals';
import type { Campaign, Drop, DropKind } from '../api/types';
import { getCampaignArea } from '../libs/geo/campaignArea';
import type { Coordinates } from '../libs/geo/coordinates';
import { computeDistanceM } from '../libs/geo/distance';
import type { FieldRules } from './fieldRules';
import {
  createQuestionSchema,
  getQuestionValues,
  type QuestionValues,
} from './questionForm';

const DEFAULT_COINS = 10;
const DEFAULT_RADIUS_M = 40;

export const MAX_QUESTION_COUNT = limits.DropCreation.questions.maxItems;

export type ModelValue = Pick<
  Drop,
  'assetBytes' | 'boundingBoxSize' | 'boundingBoxCenter'
> & { assetUrl: string };

/** Holds the fields of every kind, so that changing `kind` and back loses no input. */
export interface DropValues {
  position: Coordinates | null;
  kind: DropKind;
  title: string;
  coins: string;
  radiusM: number;
  model: ModelValue | null;
  overlayUrl: string;
  questions: QuestionValues[];
}

/** What a player sees of a drop. It validates only the fields that the kind uses. */
export function createDropContentSchema(rules: FieldRules) {
  const { t, title } = rules;
  const coins = rules.createIntegerRule(limits.DropCoins);
  const questionCountMessage = t('rule.questionCount', {
    maxItems: MAX_QUESTION_COUNT,
  });

  return v.pipe(
    v.variant('kind', [
      v.object({
        kind: v.picklist(['collectible', 'showcase']),
        title,
        coins,
        model: v.nullable(v.object({ assetUrl: v.string() })),
      }),
      v.object({
        kind: v.literal('quiz'),
        title,
        coins,
        questions: v.pipe(
          v.array(createQuestionSchema(rules)),
          v.nonEmpty(questionCountMessage),
          v.maxLength(MAX_QUESTION_COUNT, questionCountMessage),
        ),
      }),
      v.object({ kind: v.literal('moment'), title, overlayUrl: v.string() }),
    ]),
    v.transform(content => {
      if (content.kind === 'quiz') {
        return content;
      }
      if (content.kind === 'moment') {
        return { ...content, coins: REFERRAL_COINS };
      }
      const { model, ...fields } = content;
      // An empty URL restores the bundled model.
      return { ...fields, assetUrl: model?.assetUrl ?? '' };
    }),
  );
}

export function createDropSchema(rules: FieldRules, campaign: Campaign) {
  const { center, radiusM: areaRadiusM } = getCampaignArea(campaign);
  const placement = v.pipe(
    v.object({
      position: v.pipe(
        rules.position,
        v.check(
          position => computeDistanceM(center, position) <= areaRadiusM,
          rules.t('errors:field.outside_area'),
        ),
      ),
      radiusM: rules.createRangeRule(limits.DropRadiusM),
    }),
    v.transform(({ position, radiusM }) => ({ ...position, radiusM })),
  );
  return v.intersect([placement, createDropContentSchema(rules)]);
}

function getModelValue(drop: Drop): ModelValue | null {
  const { assetUrl, assetBytes, boundingBoxSize, boundingBoxCenter } = drop;
  return assetUrl
    ? { assetUrl, assetBytes, boundingBoxSize, boundingBoxCenter }
    : null;
}

export function getDropValues(drop?: Drop): DropValues {
  return {
    position: drop ? { lat: drop.lat, lng: drop.lng } : null,
    kind: drop?.kind ?? 'collectible',
    title: drop?.title ?? '',
    coins: String(drop?.coins ?? DEFAULT_COINS),
    radiusM: drop?.radiusM ?? DEFAULT_RADIUS_M,
    model: drop ? getModelValue(drop) : null,
    overlayUrl: drop?.overlayUrl ?? '',
    questions: drop?.questions.map(getQuestionValues) ?? [],
  };
}

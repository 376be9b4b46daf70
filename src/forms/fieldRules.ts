import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { limits } from '../api/limits.gen';
import { parseDecimal, parseInteger } from './numberInput';

export const ORGANIZER_TYPES = ['brand', 'federation', 'venue'] as const;

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

interface NumberLimits {
  minimum: number;
  maximum: number;
}

/** The server counts code points, where `length` counts most emoji twice. */
function countCharacters(text: string) {
  return [...text].length;
}

/** Creates the field schemas that all forms share. Their messages are translated and state the limit. */
export function createFieldRules(t: TFunction<['editors', 'errors']>) {
  const requiredMessage = t('errors:field.required');

  function createTextRule({ minLength = 0, maxLength }: TextLimits) {
    return v.pipe(
      v.string(),
      v.trim(),
      v.check(text => minLength === 0 || text !== '', requiredMessage),
      v.check(
        text => countCharacters(text) >= minLength,
        t('rule.minLength', { minLength }),
      ),
      v.check(
        text => countCharacters(text) <= maxLength,
        t('rule.maxLength', { maxLength }),
      ),
    );
  }

  function createRangeRule({ minimum, maximum }: NumberLimits) {
    const message = t('rule.range', { minimum, maximum });
    return v.pipe(
      v.number(),
      v.minValue(minimum, message),
      v.maxValue(maximum, message),
    );
  }

  function createNumberInputRule(
    parseInput: typeof parseDecimal,
    invalidMessage: string,
    numberLimits: NumberLimits,
  ) {
    return v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(requiredMessage),
      v.rawTransform<string, number>(({ dataset, addIssue, NEVER }) => {
        const result = parseInput(dataset.value);
        if (typeof result === 'number') {
          return result;
        }
        addIssue({
          message:
            result === 'ambiguous' ? t('rule.ambiguous') : invalidMessage,
        });
        return NEVER;
      }),
      createRangeRule(numberLimits),
    );
  }

  return {
    t,
    createTextRule,
    createRangeRule,
    createIntegerRule: (numberLimits: NumberLimits) =>
      createNumberInputRule(parseInteger, t('rule.integer'), numberLimits),
    createDecimalRule: (numberLimits: NumberLimits) =>
      createNumberInputRule(parseDecimal, t('rule.decimal'), numberLimits),
    /** An unchanged `savedValue` passes, so that an expired record stays editable. */
    createFutureTimeRule: (now: number, savedValue?: string) =>
      v.pipe(
        v.string(),
        v.check(
          time => time === savedValue || Date.parse(time) > now,
          t('errors:field.in_the_past'),
        ),
      ),
    title: createTextRule(limits.Title),
    organizerType: v.picklist(ORGANIZER_TYPES),
    requiredImage: v.pipe(v.string(), v.nonEmpty(t('rule.image'))),
    position: v.nonNullable(
      v.nullable(v.object({ lat: v.number(), lng: v.number() })),
      t('rule.position'),
    ),
  };
}

export type FieldRules = ReturnType<typeof createFieldRules>;

export function useFieldRules() {
  return createFieldRules(useTranslation(['editors', 'errors']).t);
}

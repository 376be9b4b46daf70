import { buildCampaign } from '../../__tests__/fixtures';
import { getPublishRequirements } from './publishRequirements';

const endsAt = '2030-06-01T12:00:00Z';

it.each([
  [1, -1, true],
  [0, -1, false],
  [1, 0, false],
])(
  'with %d active drops, %d ms after the end, is publishable: %s',
  (dropCount, offsetMs, expected) => {
    const { isPublishable } = getPublishRequirements(
      buildCampaign({ status: 'draft', dropCount, endsAt }),
      Date.parse(endsAt) + offsetMs,
    );

    expect(isPublishable).toBe(expected);
  },
);

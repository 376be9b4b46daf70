export const join = {
  join: 'Join',
  openMap: 'Open map',
  seePrizes: 'See prizes',
  backToDiscover: 'Back to Discover',
  prizes: 'Prizes',
  area: '{{distance}} radius',
  namedArea: '{{name}} · {{distance}} radius',
  areaMap: 'Map of the campaign area',
  demoArea: 'A short walk from where you are',
  demoDates: 'Play any time',
  totalCoins_one: 'Up to {{count, number}} coin',
  totalCoins_other: 'Up to {{count, number}} coins',
  invited: 'A friend invited you to this hunt.',
  alreadyJoined: 'You’ve already joined this hunt.',
  upcoming: 'Starts on {{dateTime}}. Join now to be ready.',
  draft: 'Only you can see this draft. Publish it so that players can join.',
  ended: 'This campaign has ended',
  notFoundTitle: 'We can’t find this campaign',
  notFoundMessage:
    'Check the code on the poster. The campaign may not be open yet.',
  scanAnother: 'Scan another code',
  rules: 'Official rules',
  rulesAcceptance: 'By joining you accept the official rules.',
  rulesOrganizer:
    '{{organizer}} runs this campaign and is responsible for its prizes. It runs from {{start}} to {{end}}, and prizes can be claimed until {{prizesClose}} while stock lasts.',
  rulesNoPurchase:
    'No purchase is needed. Coins have no cash value and count only in this campaign.',
  rulesSponsors:
    'Apple and Google are not sponsors of this campaign and are not involved in it in any way.',
  demoLocation: {
    needed: 'The demo places six drops around you, so it needs your location.',
    approximate: 'Turn on precise location so that the drops land near you.',
    disabled: 'Location is off on this phone. Turn it on to play the demo.',
    allow: 'Allow location',
    locating: 'Finding you…',
  },
};

import fc from 'fast-check';
import { parseAppLink, parseTypedCode } from './parseAppLink';

const PUBLIC_URL = 'https://kick.perambo.test';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const parseLink = (text: string) => parseAppLink(text, PUBLIC_URL);

const slugs = fc.stringMatching(/^[a-z0-9-]{3,40}$/);
const referralTokens = fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{8}$/);
const prefixes = fc.constantFrom(`${PUBLIC_URL}/`, 'perambo://');

describe('parseAppLink', () => {
  test.each([
    `${PUBLIC_URL}/c/baixa`,
    `${PUBLIC_URL}/c/baixa/`,
    `${PUBLIC_URL}/c/baixa#prizes`,
    `${PUBLIC_URL}/c/baixa?utm_campaign=são%paulo&fbclid=a=b`,
    `${PUBLIC_URL}/c/baixa?ref=broken`,
    `${PUBLIC_URL}/c/baixa?xref=7KQ4M2XD`,
    `${PUBLIC_URL}/c/baixa`.toUpperCase(),
    ` ${PUBLIC_URL}/c/baixa\n`,
    'perambo://c/baixa',
  ])('reads %j as a campaign without a referral', text => {
    expect(parseLink(text)).toEqual({ type: 'campaign', slug: 'baixa' });
  });

  test('normalizes the referral token', () => {
    expect(parseLink(`${PUBLIC_URL}/c/baixa?a=1&ref=7kq4-m2xo`)).toEqual({
      type: 'campaign',
      slug: 'baixa',
      referralToken: '7KQ4M2X0',
    });
  });

  test.each([
    [`${PUBLIC_URL}/sign-in?token=aB-_9`, 'signIn'],
    ['perambo://sign-in/?token=aB-_9', 'signIn'],
    [`${PUBLIC_URL}/staff/aB-_9`, 'staffInvitation'],
    ['perambo://staff/aB-_9', 'staffInvitation'],
  ])('keeps the case of the token in %s', (text, type) => {
    expect(parseLink(text)).toEqual({ type, token: 'aB-_9' });
  });

  test.each([
    'https://example.com/c/baixa',
    `${PUBLIC_URL}.example.com/c/baixa`,
    `${PUBLIC_URL}@example.com/c/baixa`,
    `${PUBLIC_URL}:8443/c/baixa`,
    `https://example.com/?next=${PUBLIC_URL}/c/baixa`,
    'https://\u212Aick.perambo.test/c/baixa',
    'http://kick.perambo.test/c/baixa',
  ])('refuses the foreign origin of %s', text => {
    expect(parseLink(text)).toBeNull();
  });

  test.each([
    '',
    'c/',
    'c/ab',
    `c/${'a'.repeat(41)}`,
    'c/baixa/extra',
    'c/../me',
    'c/bai%78a',
    'terms',
    'staff/',
    'sign-in',
    'sign-in?token=',
    'sign-in/extra?token=a',
    `c/baixa?padding=${'a'.repeat(2048)}`,
  ])('refuses malformed path %#', path => {
    expect(parseLink(`${PUBLIC_URL}/${path}`)).toBeNull();
  });

  test('round-trips every slug and referral token', () => {
    fc.assert(
      fc.property(prefixes, slugs, referralTokens, (prefix, slug, token) => {
        expect(parseLink(`${prefix}c/${slug}?ref=${token}`)).toEqual({
          type: 'campaign',
          slug,
          referralToken: token,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('refuses every other host', () => {
    fc.assert(
      fc.property(
        fc.webAuthority({ withUserInfo: true, withPort: true }),
        slugs,
        (authority, slug) => {
          expect(parseLink(`https://${authority}/c/${slug}`)).toBeNull();
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('returns only values that are safe in a request path, for any input', () => {
    const fragments = fc.oneof(
      fc.constantFrom(
        '/',
        '?',
        '#',
        '&',
        '%',
        '@',
        '..',
        'ref=',
        'token=',
        'abc',
      ),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const sections = fc.constantFrom('', 'c/', 'c/abc?', 'staff/', 'sign-in?');
    fc.assert(
      fc.property(
        prefixes,
        sections,
        fc.array(fragments),
        (prefix, section, parts) => {
          const link = parseLink(prefix + section + parts.join(''));
          expect(Object.values(link ?? {}).join('')).toMatch(/^[\w-]*$/);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 3000 },
    );
  });
});

describe('parseTypedCode', () => {
  test.each([
    [' Baixa Match Day ', { slug: 'baixa-match-day' }],
    ['7kq4 m2xd', { slug: '7kq4-m2xd', referralToken: '7KQ4M2XD' }],
    ['lisbon26', { slug: 'lisbon26', referralToken: '11SB0N26' }],
    ['https://a.bc', {}],
    ['', {}],
  ])('reads %j', (text, expected) => {
    expect(parseTypedCode(text)).toEqual(expected);
  });
});

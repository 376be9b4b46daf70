import { parseCode } from '../format/codes';
import type { AppLink } from './appLink';

const APP_SCHEME_PREFIX = 'perambo://';
const MAX_LINK_LENGTH = 2048;
const SLUG_PATTERN = /^[a-z0-9-]{3,40}$/;
const TOKEN_PATTERN = /^[\w-]{1,128}$/;

/** `toLowerCase` would also map look-alikes, such as the Kelvin sign, to ASCII. */
function lowerCaseAscii(text: string) {
  return text.replace(/[A-Z]/g, letter => letter.toLowerCase());
}

function parseSlug(text: string) {
  const slug = lowerCaseAscii(text);
  return SLUG_PATTERN.test(slug) ? slug : undefined;
}

function findParameter(query: string, name: string) {
  const prefix = `${name}=`;
  const parameter = query.split('&').find(pair => pair.startsWith(prefix));
  return parameter?.slice(prefix.length) ?? '';
}

function parseRoute(route: string): AppLink | null {
  const [, section = '', value = '', query = ''] =
    /^([^/?#]+)(?:\/([^/?#]+))?\/?(?:\?([^#]*))?(?:#.*)?$/.exec(route) ?? [];

  switch (lowerCaseAscii(section)) {
    case 'c': {
      const slug = parseSlug(value);
      // An invalid referral token never blocks the join.
      const referralToken = parseCode(findParameter(query, 'ref'));
      return slug ? { type: 'campaign', slug, referralToken } : null;
    }
    case 'staff':
      return TOKEN_PATTERN.test(value)
        ? { type: 'staffInvitation', token: value }
        : null;
    case 'sign-in': {
      const token = findParameter(query, 'token');
      return !value && TOKEN_PATTERN.test(token)
        ? { type: 'signIn', token }
        : null;
    }
    default:
      return null;
  }
}

/**
 * Parses a link under `publicUrl` or the app's scheme; anything else is null.
 * React Native's `URL` misreads hosts, so the whole prefix is compared instead.
 */
export function parseAppLink(text: string, publicUrl: string): AppLink | null {
  if (text.length > MAX_LINK_LENGTH) {
    return null;
  }
  const link = text.trim();
  const prefix = [`${publicUrl}/`, APP_SCHEME_PREFIX].find(candidate =>
    lowerCaseAscii(link).startsWith(lowerCaseAscii(candidate)),
  );
  return prefix ? parseRoute(link.slice(prefix.length)) : null;
}

/** The readings of a typed code. Eight characters can be both a slug and a referral token. */
export function parseTypedCode(text: string) {
  const code = text.length > MAX_LINK_LENGTH ? '' : text.trim();
  return {
    slug: parseSlug(code.replace(/\s+/g, '-')),
    referralToken: parseCode(code),
  };
}

const VARIABLE_NAMES = [
  'API_URL',
  'PUBLIC_URL',
  'GOOGLE_MAPS_API_KEY',
  'GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_ANDROID_CLIENT_ID',
  'APPLE_SERVICES_ID',
];

/**
 * Parses the subset of dotenv syntax that react-native-config reads identically on both platforms.
 * Unknown names are rejected because every variable is compiled into the app.
 *
 * @param {string} text
 * @returns {Record<string, string>}
 */
export function parseVariables(text) {
  const entries = text.split(/\r?\n/).flatMap((line, index) => {
    if (/^\s*(#|$)/.test(line)) {
      return [];
    }
    const [, name, value] = line.match(/^(\w+)=([^\s"'#\\]*)$/) ?? [];
    if (!name) {
      throw new Error(
        `line ${index + 1} must be NAME=value, without quotes, spaces or a trailing comment`,
      );
    }
    if (!VARIABLE_NAMES.includes(name)) {
      throw new Error(
        `line ${index + 1} sets ${name}; expected one of ${VARIABLE_NAMES.join(', ')}`,
      );
    }
    return [[name, value]];
  });
  return Object.fromEntries(entries);
}

function getHttpsHost(url = '') {
  return url.startsWith('https://') && URL.canParse(url)
    ? new URL(url).hostname
    : undefined;
}

/** Google redirects to the client ID with its dot-separated labels reversed. */
function getGoogleRedirectScheme(clientId = '') {
  return clientId
    ? clientId.split('.').reverse().join('.')
    : 'com.perambo.app.oauth';
}

/**
 * Derives the values that the manifest, Info.plist and the entitlements need at build time.
 *
 * @param {Record<string, string>} variables
 */
export function deriveBuildSettings(variables) {
  const linkHost = getHttpsHost(variables.PUBLIC_URL);
  return {
    LINK_HOST: linkHost ?? 'localhost',
    // A free Apple account cannot sign these entitlements, so a debug build without keys omits them.
    IOS_ENTITLEMENTS_FILE:
      linkHost || variables.APPLE_SERVICES_ID
        ? 'Perambo/Perambo.entitlements'
        : '',
    GOOGLE_MAPS_API_KEY: variables.GOOGLE_MAPS_API_KEY ?? '',
    GOOGLE_IOS_REDIRECT_SCHEME: getGoogleRedirectScheme(
      variables.GOOGLE_IOS_CLIENT_ID,
    ),
    GOOGLE_ANDROID_REDIRECT_SCHEME: getGoogleRedirectScheme(
      variables.GOOGLE_ANDROID_CLIENT_ID,
    ),
  };
}

/** @param {Record<string, string>} variables */
export function validateReleaseUrls(variables) {
  for (const name of ['API_URL', 'PUBLIC_URL']) {
    if (!getHttpsHost(variables[name])) {
      throw new Error(
        `${name} must be an https:// URL in a release build, got "${variables[name] ?? ''}"`,
      );
    }
  }
}

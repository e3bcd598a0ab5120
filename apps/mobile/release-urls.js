const URL_VARIABLE_NAMES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_SOURCE_URL'];

/**
 * Returns the addresses that a release bundle inlines. Throws unless each is an HTTPS URL.
 * @param {NodeJS.ProcessEnv} environment
 * @returns {string[]}
 */
function readReleaseUrls(environment) {
  return URL_VARIABLE_NAMES.map((name) => {
    const url = environment[name] ?? '';
    if (URL.parse(url)?.protocol === 'https:') return url;
    throw new Error(`${name} must be an https:// URL in a release build, but is "${url}". See docs/releasing.md.`);
  });
}

module.exports = { readReleaseUrls };

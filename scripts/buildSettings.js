function parseApiUrl(value) {
  if (!/^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(value) || !URL.canParse(value)) {
    throw new Error(`MANDALI_API_URL must be an https:// URL with no credentials, query or fragment, not "${value}".`);
  }
  return value.replace(/\/+$/, '');
}

function parseBugsnagApiKey(value) {
  if (!/^([0-9a-f]{32})?$/.test(value)) {
    throw new Error('MANDALI_BUGSNAG_API_KEY must be empty or 32 lowercase hexadecimal digits.');
  }
  return value;
}

const PARSERS = { MANDALI_API_URL: parseApiUrl, MANDALI_BUGSNAG_API_KEY: parseBugsnagApiKey };

/** A Babel plugin that replaces `process.env.<setting>` with its value, and fails the build on an invalid one. */
function inlineBuildSettings({ types }) {
  return {
    visitor: {
      MemberExpression(path) {
        const { name } = path.node.property;
        if (Object.hasOwn(PARSERS, name) && path.get('object').matchesPattern('process.env')) {
          path.replaceWith(types.stringLiteral(PARSERS[name](process.env[name] ?? '')));
        }
      },
    },
  };
}

/** Metro caches a transformed file by its content, so the settings must be part of the cache key. */
function getBuildSettingsCacheKey() {
  return JSON.stringify(Object.keys(PARSERS).map(name => process.env[name] ?? ''));
}

module.exports = { getBuildSettingsCacheKey, inlineBuildSettings };

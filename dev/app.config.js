import appConfig from '../app.config.js';

const { name, slug, scheme, version, backgroundColor } = appConfig;

export default {
  name,
  slug,
  scheme,
  version,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  // Expo resolves this path from the working directory, which is the repository's root.
  web: { favicon: 'assets/favicon.png' },
};

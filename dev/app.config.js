import appConfig from '../app.config.js';

const { name, slug, scheme, version, backgroundColor } = appConfig;

export default {
  name,
  slug,
  scheme,
  version,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/favicon.png' },
};

const config = require('../../metro.config');

module.exports = {
  ...config,
  // Metro's default block list hides __tests__, where the entry files are.
  resolver: { ...config.resolver, blockList: /^$/ },
  transformer: { ...config.transformer, unstable_allowRequireContext: true },
};

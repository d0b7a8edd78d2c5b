const config = require('../../metro.config');

// Metro's default block list hides __tests__, where the entry files are.
module.exports = {
  ...config,
  resolver: { ...config.resolver, blockList: /^$/ },
};

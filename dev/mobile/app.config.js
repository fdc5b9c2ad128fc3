const release = require('../../apps/mobile/app.config');

module.exports = {
  ...release,
  // A dev server speaks plain HTTP. Android's debug builds allow that by themselves.
  ios: {
    ...release.ios,
    infoPlist: { ...release.ios.infoPlist, NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
};

const { withInfoPlist } = require('expo/config-plugins');

// A SHA-256 of all zeros, which no certificate's key has.
const NO_KEY = 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=';

// ML Kit has no switch for its usage metrics on iOS. Pinning their hosts to a key that does not
// exist makes iOS refuse each connection. The in-app browser is not bound by pins.
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      ...mod.modResults.NSAppTransportSecurity,
      NSPinnedDomains: {
        'googleapis.com': {
          NSIncludesSubdomains: true,
          NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': NO_KEY }],
        },
      },
    };
    return mod;
  });

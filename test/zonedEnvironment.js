const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// A test cannot change its own time zone, because Jest hands it only a copy of process.env.
module.exports = class ZonedEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
};

const { isFirebaseEnabled } = require('./firebaseFiles');

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    // Firebase's build steps fail without its configuration files.
    ...(!isFirebaseEnabled && {
      '@react-native-firebase/app': unlinked,
      '@react-native-firebase/crashlytics': unlinked,
    }),
    // ML Kit has no binary for the iOS simulator on Apple silicon. Without it, every photo is refused.
    ...(process.env.IOS_SIMULATOR_BUILD === '1' && {
      '@react-native-ml-kit/face-detection': { platforms: { ios: null } },
    }),
  },
};

const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = 'let delegate = ReactNativeDelegate()';
const CONFIGURE_CALL = 'FirebaseApp.configure()';

/** Starts Firebase on iOS. The plugin of @react-native-firebase/app 26 finds no anchor in the SDK 58 AppDelegate. */
module.exports = function withFirebaseConfigure(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(CONFIGURE_CALL)) return modConfig;
    if (!contents.includes(ANCHOR)) throw new Error(`AppDelegate.swift does not contain the anchor "${ANCHOR}".`);
    modConfig.modResults.contents = contents.replace(ANCHOR, `${CONFIGURE_CALL}\n    ${ANCHOR}`);
    return modConfig;
  });
};

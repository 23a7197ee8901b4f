const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** expo-image-picker needs the permission for the camera up to Android 9. The template declares it up to Android 12. */
module.exports = function withStoragePermissionLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permissions = modConfig.modResults.manifest['uses-permission'] ?? [];
    const permission = permissions.find(({ $ }) => $['android:name'] === PERMISSION);
    if (!permission) throw new Error(`AndroidManifest.xml does not declare ${PERMISSION}.`);
    Object.assign(permission.$, {
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    });
    return modConfig;
  });
};

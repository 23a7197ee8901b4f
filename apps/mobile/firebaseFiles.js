const { existsSync } = require('node:fs');
const path = require('node:path');

const androidFile = process.env.GOOGLE_SERVICES_JSON ?? path.join(__dirname, 'google-services.json');
const iosFile = process.env.GOOGLE_SERVICE_INFO_PLIST ?? path.join(__dirname, 'GoogleService-Info.plist');

module.exports = { androidFile, iosFile, isFirebaseEnabled: existsSync(androidFile) && existsSync(iosFile) };

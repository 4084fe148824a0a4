import BADGES from '../../plugins/badgePermissions.json';

/**
 * Gradle fetches these, so their manifests are not in node_modules. The lists are model-compiled: ShortcutBadger's
 * from its published source, the others from what the libraries are known to declare. A built APK is the proof.
 */
export const MAVEN_PERMISSIONS = {
  'androidx.biometric:biometric': ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': BADGES,
};

/** Publishers and libraries taken to ask for nothing. Any other must be looked up and added to one list or the other. */
export const MAVEN_WITHOUT_PERMISSIONS = [
  /^androidx\.(activity|annotation|appcompat|compose|coordinatorlayout|core|documentfile|exifinterface|fragment|lifecycle|swiperefreshlayout|tracing|transition|webkit)\b/,
  /^com\.(caverock|facebook|squareup|github\.bumptech|github\.penfeizhou|google\.android\.material|google\.code\.gson)\b/,
  /^(com\.vanniktech:android-image-cropper|commons-|io\.github\.lukmccall|jp\.wasabeef|org\.brotli|org\.jetbrains)/,
];

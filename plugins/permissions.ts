/** Added by Expo's template, a linked library or one of its dependencies, and not used by the app. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // NetInfo, for the name of the Wi-Fi network.
  "android.permission.ACCESS_WIFI_STATE",
  // expo-secure-store, through androidx.biometric.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-notifications, through Firebase Messaging and expo-application.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications, through ShortcutBadger. The app sets no badge count.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** What iOS shows when it asks for a permission. */
export const ENGLISH_USAGE_TEXTS = {
  NSCameraUsageDescription:
    "Daylace uses the camera to turn written text into tasks. Photos stay on this phone.",
  NSMicrophoneUsageDescription:
    "Daylace uses the microphone so you can say a task. Your voice stays on this phone.",
  NSSpeechRecognitionUsageDescription: "Daylace turns your speech into text on this phone.",
  NSPhotoLibraryUsageDescription:
    "Daylace opens only the photos you pick, to attach them or read their text.",
  NSLocalNetworkUsageDescription:
    "Daylace connects to the assistant model you set up on your own network.",
};

export const CHINESE_USAGE_TEXTS: typeof ENGLISH_USAGE_TEXTS = {
  NSCameraUsageDescription: "Daylace 使用相机把文字变成任务，照片只留在这部手机上。",
  NSMicrophoneUsageDescription: "Daylace 使用麦克风进行语音输入，声音不会离开这部手机。",
  NSSpeechRecognitionUsageDescription: "Daylace 在这部手机上把语音转成文字。",
  NSPhotoLibraryUsageDescription: "Daylace 只会打开你选择的照片，用于添加附件或识别文字。",
  NSLocalNetworkUsageDescription: "Daylace 需要连接你在本地网络中设置的助手模型。",
};

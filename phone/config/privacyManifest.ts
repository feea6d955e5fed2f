/** Stored on the server with the account. */
const LINKED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'PurchaseHistory',
  'CustomerSupport',
  'CrashData',
  'OtherDiagnosticData',
  'ProductInteraction',
];
/** Forwarded without an identifier to the model provider, which may retain it. */
const UNLINKED_DATA_TYPES = ['Health', 'PhotosorVideos', 'OtherUserContent'];

/** The reason codes that React Native and the Expo modules declare for use within the app. */
const REASON_CODES_BY_API_CATEGORY = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const declareDataType = (dataType: string, isLinked: boolean) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
  NSPrivacyCollectedDataTypeLinked: isLinked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

/** The contents of PrivacyInfo.xcprivacy. */
export const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    ...LINKED_DATA_TYPES.map((dataType) => declareDataType(dataType, true)),
    ...UNLINKED_DATA_TYPES.map((dataType) => declareDataType(dataType, false)),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
    ([category, reasonCodes]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasonCodes,
    }),
  ),
};

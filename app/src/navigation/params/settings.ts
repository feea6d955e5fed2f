export type SettingsParams = { Settings: undefined };

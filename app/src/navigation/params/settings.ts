export type SettingsParams = { Settings: undefined; Goals: undefined; About: undefined };

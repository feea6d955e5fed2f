export type RemindersParams = {
  Reminders: undefined;
  QuietHours: undefined;
  AiNotifications: undefined;
};

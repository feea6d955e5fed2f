export function useNotificationTaps() {} // SLOT

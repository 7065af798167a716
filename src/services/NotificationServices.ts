export type NotificationServices = object;

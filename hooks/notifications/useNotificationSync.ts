export function useNotificationSync(): void {}

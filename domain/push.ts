export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** A native APNs or FCM token. */
export interface PushToken {
  platform: 'ios' | 'android';
  value: string;
}

export interface PushTarget {
  /** Absent from a notification that announces several briefs. */
  briefId?: string;
}

/** Each `on` method returns the function that removes its handler. */
export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<PushToken>;
  onTokenChange(handler: (token: PushToken) => void): () => void;
  /** Reports each tapped notification once, including the one that started the app. */
  onOpen(handler: (target: PushTarget) => void): () => void;
}

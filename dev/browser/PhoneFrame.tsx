import type { ReactNode } from 'react';

const MAX_PHONE_SHORT_SIDE = 520;

export function isDesktopWindow(): boolean {
  return Math.min(innerWidth, innerHeight) > MAX_PHONE_SHORT_SIDE;
}

/** Loads the preview again inside a frame of a phone's size. */
export function PhoneFrame(): ReactNode {
  return (
    <div style={{ display: 'grid', placeItems: 'center', flex: 1, background: '#3B3B45' }}>
      <iframe
        title="Tripoint"
        src={location.href}
        allow="fullscreen; geolocation; picture-in-picture; clipboard-write"
        style={{ width: 390, height: 'min(844px, 96vh)', border: 0, borderRadius: 24 }}
      />
    </div>
  );
}

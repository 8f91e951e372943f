import type { WebPageProps } from '@/domain/services';
import type { ReactNode } from 'react';

export function FrameWebPage({ url, onProgress }: WebPageProps): ReactNode {
  return (
    <iframe
      title="Web page"
      src={url}
      sandbox="allow-forms"
      onLoad={() => onProgress(1)}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}

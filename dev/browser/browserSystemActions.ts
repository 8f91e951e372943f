import type { SystemActions } from '@/domain/services';
import { showToast } from '@/lib/toast';

export const browserSystemActions: SystemActions = {
  async openSettings() {
    showToast('success', 'A phone opens its system settings here.');
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async shareText(message) {
    showToast('success', `A phone shares: ${message}`);
  },
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme;
  },
  focusElement(element) {
    if (element instanceof HTMLElement) element.focus({ preventScroll: true });
  },
  // A page cannot clear the browser's cache or the cookies of other sites.
  async clearNativeData() {},
};

export function useTranslationSync(): void {}

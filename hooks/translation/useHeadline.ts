export interface DisplayedHeadline {
  text: string;
  status: 'original' | 'pending' | 'translated' | 'untranslated';
}

export function useHeadline(text: string, _language: string): DisplayedHeadline {
  return { text, status: 'original' };
}

export function TranslateButton(_props: {
  translation: { texts: string[] };
  appearance: 'text' | 'icon';
}): null {
  return null;
}

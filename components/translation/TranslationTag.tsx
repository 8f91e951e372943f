export function TranslationTag(_props: { text: string; language: string }): null {
  return null;
}

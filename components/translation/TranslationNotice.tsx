export function TranslationNotice(_props: { language: string; style?: object }): null {
  return null;
}

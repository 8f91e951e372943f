export function TranslatorControls(_props: { translator: object }): null {
  return null;
}

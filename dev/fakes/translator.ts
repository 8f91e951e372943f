export function createFakeTranslator(): object {
  return {};
}

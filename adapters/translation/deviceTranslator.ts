export function createDeviceTranslator(): object {
  return {};
}

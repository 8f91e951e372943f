export function createDevicePush(): object {
  return {};
}

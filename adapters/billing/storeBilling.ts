export function createStoreBilling(): object {
  return {};
}

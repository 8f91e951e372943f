export function createFakeBilling(_apiUrl: string): object {
  return {};
}

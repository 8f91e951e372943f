export function createFakePush(_fixtureUrl?: string): object {
  return {};
}

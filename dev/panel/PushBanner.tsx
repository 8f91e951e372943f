export function PushBanner(_props: { push: object }): null {
  return null;
}

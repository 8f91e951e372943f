export function PushControls(_props: { push: object }): null {
  return null;
}

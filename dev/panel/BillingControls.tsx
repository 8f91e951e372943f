export function BillingControls(_props: { billing: object }): null {
  return null;
}

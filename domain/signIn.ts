export const CODE_LENGTH = 6;

/** Whether the result is a valid address is the server's decision. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Returns the code in typed or pasted `text`, which may be a whole email or contain separators. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const completeCode = new RegExp(`\\d{${CODE_LENGTH}}`).exec(normalizedText)?.[0];
  return completeCode ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

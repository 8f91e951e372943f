import { extractCode, normalizeEmail } from '@/domain/signIn';

test('an email address loses its spaces, capitals and full-width characters', () => {
  expect(normalizeEmail(' Reader＠Example. com\n')).toBe('reader@example.com');
});

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['012-345\n', '012345'],
  ['０１２３４５', '012345'],
  ['0123456', '012345'],
  ['Enter this code within 10 minutes. 012345', '012345'],
])('the code in %j is %s', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

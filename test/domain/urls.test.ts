import { upgradeToHttps } from '@/domain/urls';

test('an http link is upgraded', () => {
  expect(upgradeToHttps('http://example.com/live?at=10:30')).toBe(
    'https://example.com/live?at=10:30',
  );
});

test.each(['https://example.com/?from=http://example.org', 'http://127.0.0.1:8000/terms'])(
  '%s is left unchanged',
  (url) => {
    expect(upgradeToHttps(url)).toBe(url);
  },
);

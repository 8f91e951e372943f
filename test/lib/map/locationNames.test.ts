import { localizeLocationName } from '@/lib/map/locationNames';

test.each([
  ['Vienna, Austria', 'Vienna, Österreich'],
  ['Greece', 'Griechenland'],
  ['Sarajevo, Bosnia and Herzegovina', 'Sarajevo, Bosnien und Herzegowina'],
  ['Goma, DR Congo', 'Goma, Kongo-Kinshasa'],
  ['Georgia, United States', 'Georgia, Vereinigte Staaten'],
])('the country of "%s" is translated', (name, expectedName) => {
  expect(localizeLocationName(name, 'de')).toBe(expectedName);
});

test.each(['Gulf of Aden', 'Seattle, WA'])('"%s" names no country and is unchanged', (name) => {
  expect(localizeLocationName(name, 'de')).toBe(name);
});

test('English keeps the name that the server sent', () => {
  expect(localizeLocationName('Goma, DR Congo', 'en')).toBe('Goma, DR Congo');
});

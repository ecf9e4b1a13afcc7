import { formatDate } from './formatDate';

it.each([
  ['long', 'en', 'Saturday 12 June'],
  ['long', 'tr', '12 Haziran Cumartesi'],
  ['medium', 'tr', '12 Haziran 2027'],
  ['weekday', 'tr', '12 Haz Cmt'],
  ['weekday', 'en', 'Sat 12 Jun'],
])('formats the %s style in %s', (style, language, expectedText) => {
  expect(formatDate('2027-06-12', style, language)).toBe(expectedText);
});

import { getExportFileName } from './exportFileName';

const getName = (title: string) => getExportFileName({ path: 'documents/book.pdf', title });

test.each([
  ['keeps every script', '目次 민준 たろう', '目次 민준 たろう.pdf'],
  ['removes path separators', '../a/b\\c', 'a b c.pdf'],
  ['removes the characters that Windows forbids', 'What? <Mina>: "yes"', 'What Mina yes.pdf'],
  ['removes square brackets', '[감나무] 1962', '감나무 1962.pdf'],
  ['removes a right-to-left override', 'book\u202efdp.exe', 'book fdp.exe.pdf'],
  ['removes trailing dots', 'The end...', 'The end.pdf'],
  ['prefixes a Windows device name', 'CON', '_CON.pdf'],
  ['names a title with nothing usable after the app', ' ?/ ', 'Dotori.pdf'],
])('%s', (_description, title, expectedName) => {
  expect(getName(title)).toBe(expectedName);
});

test('cuts a long title between code points', () => {
  expect(getName('🦕'.repeat(120))).toBe(`${'🦕'.repeat(50)}.pdf`);
});

import { scrubError } from './scrubError';

const FRAME = '    at renderPage (address at index.android.bundle:1:2048)';

function createError(message: string): Error {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${FRAME}` });
}

test('keeps the name and the frames, and drops the message', () => {
  const { message, stack } = scrubError(createError('Cannot parse "Mina and the moon"'));

  expect({ message, stack }).toEqual({ message: 'TypeError', stack: `Error: TypeError\n${FRAME}` });
});

test('drops message lines that look like frames', () => {
  expect(scrubError(createError('We met\n  at the station 10:30:00')).stack).toBe(`Error: TypeError\n${FRAME}`);
});

test('keeps an error code', () => {
  expect(scrubError(Object.assign(createError('text'), { code: 'ERR_PRINT' })).message).toBe('TypeError ERR_PRINT');
});

test('drops a code that is free text', () => {
  expect(scrubError(Object.assign(createError('text'), { code: 'Mina is sad' })).message).toBe('TypeError');
});

test('reports only the type of a thrown string', () => {
  expect(scrubError('Mina is sad').message).toBe('Thrown value of type string');
});

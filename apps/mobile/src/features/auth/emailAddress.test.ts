import { parseEmailAddress } from './emailAddress';

test.each([' Mina@Example.com ', 'ｍｉｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'mina@example。com'])(
  '"%s" is the clean address',
  (text) => {
    expect(parseEmailAddress(text)).toBe('mina@example.com');
  },
);

test.each(['', 'mina', 'mina@', 'mina@example', 'mina@example..com', 'mi na@example.com'])(
  '"%s" is refused',
  (text) => {
    expect(parseEmailAddress(text)).toBeNull();
  },
);

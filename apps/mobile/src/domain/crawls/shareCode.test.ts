import {
  findShareCode,
  findShareCodeInLink,
  parseShareCodeInput,
} from './shareCode';

describe('findShareCode', () => {
  it.each([
    'H4WQ9D',
    'h4wq9d',
    ' h4w q9d\n',
    'H4W-Q9D',
    'H4W–Q9D',
    'ginnel://join/h4wq9d',
    'https://example.com/join/H4WQ9D?source=chat',
    'Join "SUNDAY" on Ginnel: https://example.com/join/H4WQ9D',
    'Here is the code: H4WQ9D, see you there',
  ])('reads %j', text => {
    expect(findShareCode(text)).toBe('H4WQ9D');
  });

  it.each(['', 'H4W', 'see you at the pub'])('finds no code in %j', text => {
    expect(findShareCode(text)).toBeNull();
  });
});

describe('findShareCodeInLink', () => {
  it.each(['https://example.com/privacy', 'ginnel://join/H4WQ9DX'])(
    'ignores %s',
    url => {
      expect(findShareCodeInLink(url)).toBeNull();
    },
  );
});

describe('parseShareCodeInput', () => {
  it('keeps a partial code', () => {
    expect(parseShareCodeInput('h4w-')).toBe('H4W');
  });

  it('drops a seventh character', () => {
    expect(parseShareCodeInput('H4WQ9DX')).toBe('H4WQ9D');
  });
});

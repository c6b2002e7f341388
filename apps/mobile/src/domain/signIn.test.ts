import { emailFormSchema, extractSignInCode } from './signIn';

describe('emailFormSchema', () => {
  it('trims and lower-cases an address', () => {
    const { email } = emailFormSchema.parse({
      email: " Sam.O'Neil+pub@Example.co.uk ",
    });

    expect(email).toBe("sam.o'neil+pub@example.co.uk");
  });

  it.each(['', 'sam', 'sam@example', 'sam@example,com', 'sam @example.com'])(
    'refuses %j',
    email => {
      expect(emailFormSchema.safeParse({ email }).success).toBe(false);
    },
  );
});

describe('extractSignInCode', () => {
  it.each([
    ['04', '04'],
    ['042917', '042917'],
    [' 042 917\n', '042917'],
    ['042-917', '042917'],
    ['For 10 minutes, your code is 042917.', '042917'],
    ['0429178', '042917'],
    ['abc', ''],
  ])('reads %j as %j', (text, expected) => {
    expect(extractSignInCode(text)).toBe(expected);
  });
});

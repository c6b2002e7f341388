import { getPhoneLink, getWebsiteLink } from './contact';

describe('getPhoneLink', () => {
  it.each([
    ['0113 496 0000', 'tel:01134960000'],
    ['+44 (0)113 496-0000', 'tel:+441134960000'],
    ['0113 496 0000; 0113 496 0001', 'tel:01134960000'],
  ])('dials "%s" as %s', (phone, expected) => {
    expect(getPhoneLink(phone)?.url).toBe(expected);
  });

  it.each([null, 'ask at the bar', '*#06#', '999'])(
    'returns null for %p',
    phone => {
      expect(getPhoneLink(phone)).toBeNull();
    },
  );
});

describe('getWebsiteLink', () => {
  it('labels the link with its host', () => {
    const url = 'https://www.Crown.example/menu?day=1';

    expect(getWebsiteLink(url)).toEqual({ label: 'crown.example', url });
  });

  it.each([
    null,
    'tel:01134960000',
    'ginnel://join/H4WQ9D',
    'https://crown.example@other.example',
  ])('returns null for %p', website => {
    expect(getWebsiteLink(website)).toBeNull();
  });
});

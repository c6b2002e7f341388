interface ContactLink {
  label: string;
  url: string;
}

const MIN_PHONE_DIGIT_COUNT = 7;

/** Uses the first of several numbers. Null when `phone` is not a plain phone number. */
export function getPhoneLink(phone: string | null): ContactLink | null {
  const label = phone?.split(/[;,/]/)[0]?.trim() ?? '';
  // "+44 (0)113" is dialled without the bracketed zero.
  const digits = label
    .replace(/^(\+\d+)\s*\(0\)/, '$1')
    .replace(/[\s().-]/g, '');
  const isNumber =
    /^\+?\d+$/.test(digits) && digits.length >= MIN_PHONE_DIGIT_COUNT;
  return isNumber ? { label, url: `tel:${digits}` } : null;
}

/** Null unless `website` is an http or https URL. The label is its host. */
export function getWebsiteLink(website: string | null): ContactLink | null {
  const url = website?.trim() ?? '';
  const host = /^https?:\/\/(?:www\.)?([^\s/\\?#@]+)(?:[/?#]|$)/i.exec(
    url,
  )?.[1];
  return host ? { label: host.toLowerCase(), url } : null;
}

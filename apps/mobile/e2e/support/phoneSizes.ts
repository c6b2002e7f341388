export const PHONE_SIZES = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

export type PhoneSize = typeof PHONE_SIZES.regular;

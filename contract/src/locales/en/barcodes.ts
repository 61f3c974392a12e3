export const barcodes = {
  notAPicture: "This file isn't a picture that can be read. Use a JPEG, PNG or WebP photo.",
  tooLarge: 'This photo is above {{limit}} MB. Use a smaller one.',
  tooManyPixels: 'This photo is above {{limit}} megapixels. Use a smaller one.',
  tookTooLong: "The photo couldn't be read in time. Try again, closer to the barcode.",
};

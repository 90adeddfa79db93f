const numberFormat = new Intl.NumberFormat('en');

/** Groups thousands and uses the typographic minus sign: "−1,024". */
export const formatNumber = value =>
  numberFormat.format(value).replace('-', '−');

/** For example "1 device" or "1,024 addresses". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

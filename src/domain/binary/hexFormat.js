const HEX_LINE_PATTERN = /.{1,16}/g;

export const separateBytes = (hex, separator) =>
  hex.replace(/..(?!$)/g, `$&${separator}`);

/** Eight space-separated bytes on each line. */
export const formatHexLines = hex =>
  (hex.match(HEX_LINE_PATTERN) ?? [])
    .map(line => separateBytes(line, ' '))
    .join('\n');

const DEFAULT_MAX_LENGTH = 128;

// U+200D and U+FE0F are invisible, but legitimate directly after an emoji.
const INVISIBLE_CHARACTER =
  /(?!(?<=[\p{Extended_Pictographic}\p{Emoji_Modifier}]\uFE0F?)(?:\u200D|\uFE0F))[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}]/gu;

export const formatCodePoint = character =>
  `<U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}>`;

/**
 * Prepares text from the network (an SSID, host name or payload) for display:
 * truncates it to `maxLength` code points and replaces control, bidirectional
 * and other invisible characters with their code point.
 */
export const escapeUntrustedText = (text, maxLength = DEFAULT_MAX_LENGTH) => {
  const characters = Array.from(text.slice(0, 2 * maxLength + 1));
  const boundedText =
    characters.length > maxLength
      ? `${characters.slice(0, maxLength).join('')}…`
      : text;
  return boundedText.replace(INVISIBLE_CHARACTER, formatCodePoint);
};

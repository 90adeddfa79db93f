// Installs the globals that Hermes lacks and libraries expect.
import {TextDecoder} from '@exodus/bytes/encoding.js';
import structuredClone from '@ungap/structured-clone';
import {install as installCrypto} from 'react-native-quick-crypto';

// fontkit decodes UTF-16 and single-byte encodings, and qr Shift JIS.
globalThis.TextDecoder = TextDecoder;

// fontkit clones font tables when it subsets a font.
globalThis.structuredClone ??= structuredClone;

// uuid reads the global crypto.
installCrypto();

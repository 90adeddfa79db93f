// Writes the fonts that PDF reports embed, as base64, and their licence.
import {copyFileSync, readFileSync, writeFileSync} from 'node:fs';

const PACKAGE_DIRECTORY = 'node_modules/dejavu-fonts-ttf';
const OUTPUT_PATH = 'src/assets/generated/reportFonts.json';
const LICENSE_PATH = 'src/assets/generated/reportFonts.LICENSE.txt';

const readFont = fileName =>
  readFileSync(`${PACKAGE_DIRECTORY}/ttf/${fileName}`, 'base64');

const fonts = {
  regular: readFont('DejaVuSansCondensed.ttf'),
  bold: readFont('DejaVuSansCondensed-Bold.ttf'),
  monospace: readFont('DejaVuSansMono.ttf'),
};

writeFileSync(OUTPUT_PATH, JSON.stringify(fonts));
copyFileSync(`${PACKAGE_DIRECTORY}/LICENSE`, LICENSE_PATH);
console.log(`Wrote ${Object.keys(fonts).length} fonts to ${OUTPUT_PATH}`);

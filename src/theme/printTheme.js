import {LIGHT_PALETTE} from './palette';
import {TONES} from './tones';

/** The colours of a PDF report, which is light whatever the app's theme. */
export const PRINT_THEME = {palette: LIGHT_PALETTE, tones: TONES};

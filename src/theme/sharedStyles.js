import {MIN_TOUCH_SIZE, RADIUS, SPACING} from './metrics';
import {TEXT_VARIANTS} from './typography';

export const buildCardStyle = palette => ({
  borderRadius: RADIUS.card,
  backgroundColor: palette.surface,
  boxShadow: `0 1px 2px ${palette.shadow}`,
});

/** The frame around an input shows focus, so the input draws no outline. */
export const buildInputStyle = palette => ({
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TOUCH_SIZE,
  paddingHorizontal: SPACING.md,
  fontSize: TEXT_VARIANTS.body.fontSize,
  color: palette.text,
  outlineStyle: 'solid',
  outlineWidth: 0,
});

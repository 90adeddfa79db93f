const TICK_INTERVAL_COUNT = 4;
// Includes a share of the gap between two labels.
const LABEL_WIDTH_PER_DIGIT = 8.3;

/** Five evenly spaced whole numbers from 0 to at least `maxCount`. */
export const buildCountTicks = maxCount => {
  const minStep = Math.max(1, Math.ceil(maxCount / TICK_INTERVAL_COUNT));
  const step = minStep <= 10 ? minStep : Math.ceil(minStep / 5) * 5;
  return Array.from(
    {length: TICK_INTERVAL_COUNT + 1},
    (_, index) => index * step,
  );
};

/**
 * Returns the channels whose numbers fit below bars that are `slotWidth` apart.
 * The phone's own channel has priority, then the busiest ones.
 */
export const selectLabelledChannels = (loads, slotWidth) => {
  const candidates = loads
    .map((load, index) => ({
      ...load,
      x: index * slotWidth,
      halfWidth: (String(load.channel).length * LABEL_WIDTH_PER_DIGIT) / 2,
    }))
    .sort(
      (first, second) =>
        second.isOwn - first.isOwn ||
        second.directCount - first.directCount ||
        first.x - second.x,
    );

  const labels = [];
  for (const candidate of candidates) {
    const isOverlapping = labels.some(
      label =>
        Math.abs(label.x - candidate.x) < label.halfWidth + candidate.halfWidth,
    );
    if (!isOverlapping) {
      labels.push(candidate);
    }
  }
  return labels.map(label => label.channel);
};

/** The stages of generation, with the span of the progress bar that each fills. */
const STAGES = {
  reading: {label: 'Collecting results', start: 0, end: 0.15},
  layout: {label: 'Laying out pages', start: 0.15, end: 0.5},
  drawing: {label: 'Drawing pages', start: 0.5, end: 0.8},
  saving: {label: 'Saving the PDF', start: 0.8, end: 1},
};

/** Returns the `{label, fraction}` of the whole job at `stageFraction` of `stage`. */
export const describeProgress = (stage, stageFraction) => {
  const {label, start, end} = STAGES[stage];
  return {label, fraction: start + stageFraction * (end - start)};
};

export const FINAL_PROGRESS = describeProgress('saving', 1);

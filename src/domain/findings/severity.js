/** From most to least severe. */
export const SEVERITIES = ['high', 'medium', 'low', 'info'];

export const SEVERITY_PENALTIES = {high: 25, medium: 10, low: 3, info: 0};

export const SEVERITY_LABELS = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
  info: 'Info',
};

export const sumSeverityCounts = countsBySeverity =>
  Object.values(countsBySeverity).reduce((sum, count) => sum + count, 0);

/** Orders findings or warnings from the most severe to the least. */
export const compareSeverities = (first, second) =>
  SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity);

export const sortBySeverity = items => [...items].sort(compareSeverities);

import {answerPermissions, SCENARIOS} from '../scenarios';

const DEFAULT_SCENARIO_ID = 'home';

/** Parses the preview's query string; docs/development.md lists the parameters. */
export const readPreviewOptions = queryString => {
  const parameters = new URLSearchParams(queryString);
  const requestedId = parameters.get('scenario');
  const scenarioId = Object.hasOwn(SCENARIOS, requestedId)
    ? requestedId
    : DEFAULT_SCENARIO_ID;
  const scenario = SCENARIOS[scenarioId];

  return {
    scenarioId,
    scenario:
      parameters.get('permissions') === 'answered'
        ? answerPermissions(scenario)
        : scenario,
    latencyScale: Number(parameters.get('latency') ?? 1),
    hasDamagedDatabase: parameters.get('database') === 'damaged',
  };
};

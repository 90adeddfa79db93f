/** Returns a function that builds screen states which begin by opening the tool card named `toolName`. */
export const createToolStateBuilder =
  toolName => (name, expectedText, performSteps, query) => ({
    name,
    query,
    expectedText,
    prepare: async phone => {
      await phone.openTab('Tools');
      await phone.pressButton(toolName);
      await performSteps?.(phone);
    },
  });

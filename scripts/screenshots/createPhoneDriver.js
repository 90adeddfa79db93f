/** The user's and the simulation's actions on a Playwright `page` that shows phone.html. */
export const createPhoneDriver = page => {
  // A dialog is last in the document, so it wins over the screen beneath it.
  const pressByRole = (role, name) =>
    page.getByRole(role, {name}).last().click();

  /** Runs `operation({platform, services, latency}, argument)` in the page. */
  const runOnPhone = async (operation, argument) =>
    (await page.evaluateHandle(() => window.simulation)).evaluate(
      operation,
      argument,
    );

  const findText = text => page.getByText(text).filter({visible: true}).last();

  return {
    page,
    pressByRole,
    runOnPhone,
    pressButton: name => pressByRole('button', name),
    openTab: name => pressByRole('tab', new RegExp(`^${name}\\b`)),
    typeText: (label, text) =>
      page
        .getByLabel(label)
        .and(page.locator('input, textarea'))
        .last()
        .fill(text),
    waitForText: text => findText(text).waitFor(),
    scrollToText: text =>
      findText(text).evaluate(element =>
        element.scrollIntoView({block: 'center'}),
      ),
    /** Triggers the preview panel's event with `label`. */
    triggerEvent: label =>
      runOnPhone(async (simulation, eventLabel) => {
        await Object.values(simulation.eventGroups)
          .flat()
          .find(event => event.label === eventLabel)
          .trigger(simulation);
      }, label),
  };
};

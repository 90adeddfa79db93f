import {runWithPage} from './runWithPage';

const openCafePreview = async page => {
  await page.setViewportSize({width: 1200, height: 900});
  await page.goto('/index.html?scenario=cafe&permissions=answered&latency=0');
  const phone = page.frameLocator('iframe');
  const pressOnPhone = name => phone.getByRole('button', {name}).last().click();
  return {phone, pressOnPhone};
};

it('keeps a grade across a reload', () =>
  runWithPage(async page => {
    const {phone, pressOnPhone} = await openCafePreview(page);
    await pressOnPhone('Run grade');
    await pressOnPhone('Yes, sweep');
    await phone.getByText('How the score adds up').waitFor();
    await page.evaluate(() =>
      window.frames[0].simulation.persistence.saveDisk(),
    );

    await page.reload();

    expect(await phone.getByText(/ \/ 100$/).textContent()).toBe('87 / 100');
  }));

it('raises the alarm for a twin that the panel triggers', () =>
  runWithPage(async page => {
    const {phone, pressOnPhone} = await openCafePreview(page);
    await phone.getByRole('tab', {name: 'Wi-Fi'}).click();
    await pressOnPhone('Trust this network');
    await phone
      .getByRole('dialog')
      .getByRole('button', {name: /^Trust/})
      .click();
    await phone.getByRole('dialog').waitFor({state: 'detached'});

    await page.getByRole('button', {name: 'Open twin appears'}).click();
    await page.getByRole('button', {name: /With sound/}).click();

    expect(
      await phone.getByRole('heading', {name: /imitating/}).textContent(),
    ).toBe('A network is imitating CafeNet');
  }));

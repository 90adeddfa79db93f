import {screen} from '@testing-library/react-native';

import {buildDetection} from '../../support/buildDetection';
import {
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  runInApp,
} from '../../support/renderApp';

const LOW_TITLE = 'Developer options are on';
const HIGH_TITLE = 'No screen lock';

const openFindings = async () => {
  const app = await renderApp();
  await runInApp(() =>
    app.services.findings.recordFindings({
      detected: [
        buildDetection({kind: 'audit_developer_options', title: LOW_TITLE}),
        buildDetection({kind: 'audit_screen_lock', title: HIGH_TITLE}),
      ],
    }),
  );
  await openTab('Findings');
  return app;
};

const openFindingDetail = async () => {
  const app = await openFindings();
  await pressButton(new RegExp(LOW_TITLE));
  return app;
};

describe('the findings list', () => {
  it('counts open findings on its tab', async () => {
    await openFindings();

    expect(
      screen.getByRole('tab', {name: 'Findings, 2 open'}),
    ).toBeOnTheScreen();
  });

  it('filters by severity', async () => {
    await openFindings();

    await pressByRole('radio', 'High 1');

    expect(screen.getByText(HIGH_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(LOW_TITLE)).toBeNull();
  });

  it('lists an ignored finding under Ignored', async () => {
    await openFindingDetail();
    await pressButton('Ignore');
    await pressButton('Back');

    await openTab('Ignored');

    expect(screen.getByText(LOW_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(HIGH_TITLE)).toBeNull();
  });
});

describe('a finding', () => {
  it('shows its evidence', async () => {
    await openFindingDetail();

    expect(screen.getByText('Developer options')).toBeOnTheScreen();
  });

  it('can be resolved', async () => {
    await openFindingDetail();

    await pressButton('Mark resolved');

    expect(screen.getByText('Resolved by you')).toBeOnTheScreen();
  });

  it('can be reopened', async () => {
    await openFindingDetail();
    await pressButton('Mark resolved');

    await pressButton('Reopen');

    expect(screen.getByText('Costs 3 points')).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await openFindingDetail();

    await pressButton('Delete finding');
    await pressButton('Delete');

    expect(
      screen.getByRole('tab', {name: 'Findings, 1 open'}),
    ).toBeOnTheScreen();
  });

  it('is kept when the deletion is cancelled', async () => {
    await openFindingDetail();

    await pressButton('Delete finding');
    await pressButton('Cancel');

    expect(screen.getByText('Costs 3 points')).toBeOnTheScreen();
  });

  it('reports a change that could not be saved', async () => {
    const {platform} = await openFindingDetail();
    platform.database.simulator.limitWrites(0);

    await pressButton('Ignore');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});

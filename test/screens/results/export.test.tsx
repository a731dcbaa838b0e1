import {screen} from '@testing-library/react-native';
import {buildDeal} from '../../support/dealBuilders';
import {
  buildCaseDeal,
  queryButton,
  queryHeading,
  renderResults,
} from '../../support/proScreens';
import {advanceTimers, createUser, pressButton} from '../../support/renderApp';

const NOTES = 'Seller is motivated';

function readSharedDeals(services) {
  return services.files.sharedDealFiles.flatMap(
    file => JSON.parse(file.text).deals,
  );
}

describe('Export file', () => {
  test('opens one share sheet after a double tap', async () => {
    const services = await renderResults(buildDeal());
    const button = screen.getByRole('button', {name: 'Export file'});

    await createUser().press(button);
    await createUser().press(button);
    await advanceTimers();

    expect(services.files.sharedDealFiles.length).toBe(1);
  });

  test('shares only this deal, under a safe file name', async () => {
    const deal = buildDeal({name: 'A/B: "Phase 2"'});
    const services = await renderResults(deal, {deals: [deal, buildDeal()]});

    await pressButton('Export file');

    expect(readSharedDeals(services)).toEqual([deal]);
    expect(services.files.sharedDealFiles[0].baseName).toBe('A B Phase 2');
  });

  test.each([
    ['Include notes', [NOTES]],
    ['Without notes', [undefined]],
    ['Dismiss', []],
  ])('asks about notes, and follows "%s"', async (answer, expectedNotes) => {
    const services = await renderResults(buildDeal({notes: NOTES}));

    await pressButton('Export file');
    await pressButton(answer);

    expect(readSharedDeals(services).map(deal => deal.notes)).toEqual(
      expectedNotes,
    );
    expect(queryHeading('Include your notes?')).toBeNull();
  });
});

describe('Export PDF', () => {
  test('is busy while it renders, and shares one PDF after two taps', async () => {
    const services = await renderResults(buildDeal(), {isPro: true});
    const releaseRendering = services.files.holdPdfRendering();

    await pressButton('Export PDF');
    await pressButton('Export PDF');
    expect(queryButton('Export PDF')).toBeBusy();
    releaseRendering();
    await advanceTimers();

    expect(queryButton('Export PDF')).not.toBeBusy();
    expect(services.files.sharedPdfs).toHaveLength(1);
  });

  test('stops being busy when the share never settles', async () => {
    const services = await renderResults(buildDeal(), {isPro: true});
    services.files.sharePdf = ({onRendered}) => new Promise(() => onRendered());

    await pressButton('Export PDF');

    expect(queryButton('Export PDF')).not.toBeBusy();
  });

  test('leaves out notes, targets, warnings and the offer guide', async () => {
    const services = await renderResults(
      buildCaseDeal('Harbor Row', {notes: NOTES}),
      {
        isPro: true,
        settings: {targets: {targetIrrPct: 13.37, targetDscr: 1.93}},
      },
    );

    await pressButton('Export PDF');

    expect(services.files.sharedPdfs[0].html).not.toMatch(
      /Seller is motivated|13\.37|1\.93x|target|Negative leverage|you can pay/i,
    );
  });
});

describe.each(['Export file', 'Export PDF'])('%s', buttonName => {
  test('shows "Couldn\'t export" after a write error, and is ready again', async () => {
    const services = await renderResults(buildDeal(), {isPro: true});
    services.files.setShareFailure(true);

    await pressButton(buttonName);

    expect(screen.getByText("Couldn't export")).toBeOnTheScreen();
    expect(queryButton(buttonName)).not.toBeBusy();
  });

  // The file service resolves alike for a completed and a cancelled share.
  test('shows no message when the share sheet closes', async () => {
    await renderResults(buildDeal(), {isPro: true});
    const expectedTextCount = screen.getAllByText(/./).length;

    await pressButton(buttonName);

    expect(screen.getAllByText(/./)).toHaveLength(expectedTextCount);
  });
});

import { createPhoto } from '../support/createPhoto';
import { SCORED_VERDICT } from './support/PreviewPage';
import { setUpPreview } from './support/setUpPreview';

const { openPreview, openHome } = setUpPreview();

test('a sample photo gets a verdict on the first launch, with no other step', async () => {
  const preview = await openPreview();

  await preview.pressPanelButton('Coffee', 'Share to Askance');

  expect(await preview.readVerdict()).toMatch(SCORED_VERDICT);
});

test('check 2: a sharp 1024 px photo gets six scores, three n/a and a history entry', async () => {
  const preview = await openHome();

  await preview.pressPanelButton('Raccoon', 'Share to Askance');

  expect(await preview.readVerdict()).toMatch(SCORED_VERDICT);
  expect(await preview.getButton(/, [01]\.\d\d$/).count()).toBe(6);
  expect(await preview.getButton(/, not applicable$/).count()).toBe(3);
  expect(await preview.getText(/can only lean/).count()).toBe(0);
  await preview.pressButton('Done');
  await preview.openTab('History');
  await preview.historyRows.first().waitFor();
  expect(await preview.historyRows.count()).toBe(1);
});

test('check 7: a stub pAi of 0.65 reads LEANS AI at 30%', async () => {
  const preview = await openHome();
  await preview.selectStubEngine(0.65);

  await preview.pressPanelButton('Raccoon', 'Share to Askance');

  expect(await preview.readVerdict()).toBe('leans AI, 30% confidence');
});

test('check 8: a 200 px image is capped at LEANS AI, with a quality warning', async () => {
  const preview = await openHome();
  await preview.selectStubEngine(0.95);

  await preview.shareFile(await createPhoto(200));

  expect(await preview.readVerdict()).toBe('leans AI, 90% confidence');
  expect(await preview.getText(/is low resolution/).count()).toBe(1);
});

test('the photo picker scans the chosen photo, and Back returns to Home', async () => {
  const preview = await openHome();
  await preview.selectStubEngine(0.1);

  await preview.pressButton(/Choose an image/);
  await preview.pressButton('Raccoon');
  expect(await preview.readVerdict()).toBe('organic, 80% confidence');
  await preview.pressPanelButton('Back');

  await preview.getButton(/^Last scan/).waitFor();
});

test('a link is an unsupported file', async () => {
  const preview = await openHome();

  await preview.pressPanelButton('Share a link');

  await preview.getText('Unsupported file').waitFor();
});

test('an engine that cannot load gives no verdict', async () => {
  const preview = await openHome();
  await preview.pressPanelButton('Failing');

  await preview.pressPanelButton('Raccoon', 'Share to Askance');

  await preview.getText('Detection engine unavailable — reinstall the app').waitFor();
});

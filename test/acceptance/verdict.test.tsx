import { screen } from '@testing-library/react-native';

import { createStubEngine } from '@/dev/fakes/stubEngine';

import { createPhoto } from '../support/createPhoto';
import { renderApp } from '../support/renderApp';

test('check 7: pAi 0.65 reads LEANS AI with 30% confidence', async () => {
  const app = await renderApp({ engine: createStubEngine(0.65) });

  await app.shareFile();

  expect(screen.getByText('LEANS AI')).toBeOnTheScreen();
  expect(screen.getByText('30%')).toBeOnTheScreen();
});

test('check 8: a 200 px image is capped at LEANS AI and gets a quality warning', async () => {
  const app = await renderApp({ engine: createStubEngine(0.95) });
  await app.shareFile(await createPhoto(400));
  expect(screen.getByText('AI GENERATED')).toBeOnTheScreen();

  await app.shareFile(await createPhoto(200));

  expect(screen.getByText('LEANS AI')).toBeOnTheScreen();
  expect(screen.getByText(/This image is low resolution/)).toBeOnTheScreen();
  expect(screen.getByText(/low-quality source/)).toBeOnTheScreen();
});

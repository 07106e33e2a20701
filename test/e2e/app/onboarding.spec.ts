import { expect, test } from './support/fixtures';

test('shows three panels and the privacy note before asking for Photos, on the first launch only', async ({
  phone,
  ui,
}) => {
  await phone.launch();
  await expect(ui.getHeading('Turn screenshots into plans')).toBeInViewport();
  await ui.pressButton('Next');
  await expect(ui.getHeading('Clear a week in one sitting')).toBeInViewport();
  await ui.pressButton('Next');
  await expect(ui.getText(/relay to Tesseract OCR/)).toBeInViewport();
  await expect(phone.prompt).toBeHidden();

  await ui.pressButton('Allow Photos');
  await phone.answerPrompt('Allow Full Access');
  await expect(ui.getHeading('No screenshots yet')).toBeVisible();

  await phone.launch();
  await expect(ui.getHeading('No screenshots yet')).toBeVisible();
  expect(await phone.getField('uploads')).toEqual([]);
});

test('explains limited access, and lets the user pick among the allowed photos and allow more', async ({
  phone,
  ui,
}) => {
  await phone.launch();
  await phone.setState({ modelMode: 'canned' });
  await ui.pressButton('Skip');
  await ui.pressButton('Allow Photos');
  await phone.answerPrompt('Limit Access');
  await phone.selectLimitedPhotos(['flight-lisbon.png']);
  await expect(ui.getText('Photos access is limited')).toBeVisible();
  await expect(ui.getButton('Open Settings')).toBeVisible();
  await ui.pressButton('Continue');

  await ui.openPicker();
  await expect(ui.cells).toHaveCount(1);
  await ui.pressButton('Select more');
  await phone.selectLimitedPhotos(['cafe-receipt.png']);
  await expect(ui.cells).toHaveCount(2);

  await ui.getCell('flight-lisbon').click();
  await ui.pressButton('Process 1');
  await expect(ui.rows).toHaveText([/Flight to Lisbon/]);
});

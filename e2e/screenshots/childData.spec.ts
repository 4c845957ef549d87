import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { closeSheet } from '../support/clubScreens';
import { expect, test } from '../support/test';

for (const locale of LOCALES) {
  test(`child data in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub(), 'guardian', { locale });
    const { t } = device;
    const confirmationField = device.getField(
      t('childData.deletion.confirm', { name: 'Maya Okafor' }),
    );
    await captureQueryStates(device, {
      name: 'child-data',
      pathPattern: '/children/*/data',
      openScreen: () => device.openFromMore(t('childData.title')),
    });
    await expect(confirmationField).toBeVisible();
    await captureScreen(device, 'child-data');

    await device.getButton(/^Maya Okafor/).click();
    await captureScreen(device, 'child-data-profile');
    await closeSheet(device);

    await device.getButton(t('childData.kinds.marks')).click();
    await captureScreen(device, 'child-data-records');
    await device.goBack();

    await device.getButton(t('childData.kinds.clips')).click();
    await device.getButton('Practice stride').click();
    await expect(device.page.locator('video')).toHaveJSProperty('readyState', 4);
    await captureScreen(device, 'child-data-clip');
    await device.goBack();
    await device.goBack();

    await confirmationField.fill('Maya Okafor');
    await captureScreen(device, 'child-data-confirmed');

    await device.getButton(t('childData.deletion.submit', { name: 'Maya' })).click();
    await expect(device.getText(t('childData.receipt.heading'))).toBeVisible();
    await captureScreen(device, 'child-data-receipt');
    await device.goBack();

    await device.openFromMore(t('childData.title'));
    await device
      .getField(t('childData.deletion.confirm', { name: 'Theo Okafor' }))
      .fill('Theo Okafor');
    await device.getButton(t('childData.deletion.submit', { name: 'Theo' })).click();
    await expect(device.getText(t('childData.receipt.heading'))).toBeVisible();
    await device.goBack();
    await device.openFromMore(t('childData.title'));
    await expect(device.getText(t('childData.noChildrenTitle'))).toBeVisible();
    await captureScreen(device, 'child-data-no-children');
  });
}

import type { Flow } from '../run-flow';

export const ONBOARDING_FLOW: Flow = {
  name: 'onboarding',
  appOptions: { locationStatus: 'undetermined', settings: { isOnboardingComplete: false } },
  async visitStates({ page, t, pressButtons, openTab, reportState }) {
    const originalFiles = await page.waitForFunction(
      () => window.simulatedDevice && { ...window.simulatedDevice.files },
    );
    const restoreFiles = () =>
      originalFiles.evaluate((files) => void Object.assign(window.simulatedDevice.files, files));

    await reportState('language', t('onboarding.tagline'));
    await pressButtons(t('common.continue'));
    await reportState('location', t('onboarding.location.title'));

    await page.evaluate(() => (window.simulatedDevice.files.getFreeSpaceBytes = async () => 0));
    await pressButtons(t('common.notNow'));
    await reportState('disk-full', t('onboarding.install.diskFull.title'));

    await restoreFiles();
    const extraction = await page.evaluateHandle(() => Promise.withResolvers());
    await extraction.evaluate(({ promise }) => {
      window.simulatedDevice.files.unzipArchive = (_archivePath, _targetDirectory, onProgress) => {
        onProgress(0.6);
        return promise;
      };
    });
    await pressButtons(t('common.retry'));
    await reportState('install-progress', page.locator('[aria-valuenow="60"]'));
    await extraction.evaluate(({ reject }) => reject(new Error('Simulated unzipArchive failure')));
    await reportState('install-failure', t('onboarding.install.failed.title'));

    await restoreFiles();
    await pressButtons(t('common.retry'));
    await reportState('map-without-location', t('map.locationBanner'));
    await openTab('Explore');
    await reportState('explore-without-location', t('explore.locationOff'));
  },
};

import { expect, test, type Page } from '@playwright/test';

import { createI18n } from '@/core/i18n/create-i18n';
import { LOCATION_PRESETS } from '@/dev/simulator/location-presets';

import { getVisibleElements, openTab, pressButtons } from './support/controls';
import { expectFirstRow, listRows } from './support/explore-rows';
import { openApp } from './support/open-app';
import { exportFile, importFile } from './support/personal-data';

const CATALOGS = ['editorial', 'full'] as const;

function openExploreRow(page: Page, name: string) {
  return page.getByTestId('explore-list').getByTestId('place-name').getByText(name, { exact: true }).click();
}

function getSavedNames(page: Page) {
  return page.getByTestId('saved-list').getByTestId('place-name');
}

test.describe('in Thai, from Bangkok', () => {
  const { t } = createI18n('th');
  /** Cheomseongdae, Woljeonggyo and Daereungwon. */
  const mustSeeNames = ['หอดูดาวชอมซองแด', 'สะพานวอลจองกโย', 'กลุ่มสุสานแทรึงวอน'];

  test.use({ locale: 'th-TH', timezoneId: 'Asia/Bangkok' });

  for (const catalog of CATALOGS) {
    test(`plans a week in April and reaches the driver card (${catalog} catalog)`, async ({ page }) => {
      await test.step('finish onboarding without a connection', async () => {
        await openApp(page, {
          catalog,
          connectionType: 'offline',
          languageTags: ['th-TH'],
          position: LOCATION_PRESETS.Bangkok,
          locationStatus: 'undetermined',
          settings: { isOnboardingComplete: false },
        });
        await pressButtons(page, t('common.continue'), t('common.enableLocation'));
      });

      await test.step('find the festivals of 3 to 9 April', async () => {
        const nextMonth = t('festivals.trip.nextMonth');
        await openTab(page, t('common.tabs.Festivals'));
        await pressButtons(page, t('festivals.trip.title'), nextMonth, nextMonth, nextMonth, '3', '9');
        await pressButtons(page, t('festivals.trip.apply'), t('festivals.allRegions'));
        await page.getByRole('radio', { name: t('common.region.gyeongbuk') }).click();

        await expect(page.getByRole('button', { name: '3 เม.ย. – 9 เม.ย.', exact: true })).toBeVisible();
        await expect(page.getByRole('heading', { name: t('festivals.group.usual') })).toBeVisible();
        await expect(page.getByRole('button', { name: 'เทศกาลถนนกำแพงหินแทรึงวอน' })).toContainText(
          new RegExp(`2026.*${t('common.festivalStatus.ended')}`),
        );
      });

      await test.step("list Gyeongju's must-see places", async () => {
        const placeCount = page.getByTestId('explore-count');
        await openTab(page, t('common.tabs.Explore'));
        await expect(page.getByText(t('explore.abroad.title'))).toBeVisible();
        await expect(placeCount).not.toBeEmpty();
        const unfilteredCount = await placeCount.innerText();

        await page.getByRole('radio', { name: 'คยองจู' }).click();
        await page.getByRole('checkbox', { name: t('explore.mustSee') }).click();

        await expect(placeCount).not.toHaveText(unfilteredCount);
        await expectFirstRow(page, mustSeeNames[0]);
      });

      await test.step('save three', async () => {
        for (const name of mustSeeNames) {
          await openExploreRow(page, name);
          await pressButtons(page, t('place.save'), t('common.back'));
        }
        await openTab(page, t('common.tabs.Saved'));

        await expect(getSavedNames(page)).toHaveText([...mustSeeNames].reverse());
      });

      await test.step('show and speak the driver card', async () => {
        await getSavedNames(page).getByText(mustSeeNames[0]).click();
        await pressButtons(page, t('place.driver.title'));
        await expect(page.getByTestId('driver-card')).toContainText(/첨성대.*경상북도 경주시 첨성로 140-25/);

        const utterance = page.waitForFunction(
          () => window.simulatedDevice.speech.store.getState().utterance,
        );
        await pressButtons(page, t('place.driver.speak'));

        expect(await (await utterance).jsonValue()).toMatchObject({
          text: expect.stringContaining('첨성대'),
          voice: { language: 'ko' },
        });
      });
    });
  }
});

test.describe('in Korean, with a dog', () => {
  const { t } = createI18n('ko');
  const beachName = '경포해수욕장';

  for (const catalog of CATALOGS) {
    test(`finds a beach near Gangneung and reads its pet rules (${catalog} catalog)`, async ({ page }) => {
      await openApp(page, { catalog, connectionType: 'offline', settings: { language: 'ko' } });

      await test.step('list the pet-friendly nature places near Gangneung', async () => {
        await openTab(page, t('common.tabs.Explore'));
        await pressButtons(page, t('explore.origin.myLocation'));
        await page.getByRole('searchbox', { name: t('explore.origin.searchPlaceholder') }).fill('강릉');
        await page.getByRole('radio', { name: '강릉' }).click();
        await page.getByRole('switch', { name: t('common.petFriendly') }).click();
        await page.getByRole('checkbox', { name: t('common.category.nature') }).click();

        await expectFirstRow(page, beachName);
        for (const { text, iconLabels } of await listRows(page)) {
          expect(text.split('\n')).toContain(t('common.category.nature'));
          expect(iconLabels).toContain(t('common.petFriendly'));
        }
      });

      await test.step('read the pet policy', async () => {
        await openExploreRow(page, beachName);

        await expect(page.getByText(t('place.pets.policy.partial'))).toBeVisible();
      });

      await test.step('read the conditions', async (step) => {
        step.skip(catalog === 'editorial', 'Pet conditions come from the source directory');

        for (const condition of ['leash', 'beachSeason', 'cleanUp'] as const)
          await expect(page.getByText(t(`place.pets.${condition}`))).toBeVisible();
      });
    });
  }
});

test.describe('in Japanese, on a Tuesday', () => {
  const { t } = createI18n('ja');
  const palaceName = '景福宮';
  const treasureName = '景福宮勤政殿';

  async function expectVisitedPalaceCount(page: Page, visitedCount: number) {
    await openTab(page, t('common.tabs.Saved'));
    await openTab(page, t('saved.segments.collections'));
    await expect(page.getByRole('button', { name: t('saved.collection.titles.palaces') })).toContainText(
      t('saved.collection.progress', { visitedCount, totalCount: 5 }),
    );
  }

  for (const catalog of CATALOGS) {
    test(`collects a palace and restores it from an export (${catalog} catalog)`, async ({ page }) => {
      await openApp(page, {
        catalog,
        connectionType: 'offline',
        now: '2027-01-12T03:00:00Z',
        settings: { language: 'ja' },
      });
      await expectVisitedPalaceCount(page, 0);

      await test.step('search for the palace and see that it is closed', async () => {
        await openTab(page, t('common.tabs.Explore'));
        await page.getByRole('searchbox', { name: t('explore.searchPlaceholder') }).fill(palaceName);
        await expectFirstRow(page, palaceName);
        await openExploreRow(page, palaceName);

        await expect(page.getByText(t('place.closing.today'))).toBeInViewport();
      });

      await test.step('open a treasure inside it', async (step) => {
        step.skip(catalog === 'editorial', 'Nested items come from the source directory');

        await page.getByTestId('nested-item').filter({ hasText: treasureName }).click();

        await expect(page.getByRole('heading', { name: treasureName })).toBeVisible();
        await expect(getVisibleElements(page, 'place-detail')).toContainText(
          t('common.designation.national-treasure'),
        );
        await pressButtons(page, t('common.back'));
      });

      await test.step('save the palace, mark it visited and see the collection advance', async () => {
        await pressButtons(page, t('place.save'), t('place.visit.mark'), t('common.back'));

        await expectVisitedPalaceCount(page, 1);
      });

      const exportedFile = await test.step('export', async () => {
        await pressButtons(page, t('common.settings'));
        return exportFile(page, t);
      });

      await test.step('clear personal data', async () => {
        await pressButtons(page, t('settings.clear.title'), t('settings.clear.confirm'), t('common.back'));

        await expectVisitedPalaceCount(page, 0);
        await openTab(page, t('saved.segments.favorites'));
        await expect(page.getByText(t('saved.favorites.emptyTitle'))).toBeVisible();
      });

      await test.step('import and find everything back', async () => {
        await pressButtons(page, t('common.settings'));
        await importFile(page, t, exportedFile);
        await expect(page.getByRole('alert')).toHaveText(
          t('settings.import.added', { favoriteCount: 1, visitCount: 1 }),
        );
        await pressButtons(page, t('common.back'));

        await expect(getSavedNames(page)).toHaveText([palaceName]);
        await openTab(page, t('saved.segments.visits'));
        await expect(page.getByRole('button', { name: palaceName })).toContainText(
          t('saved.visits.source.manual', { date: '2027年1月12日' }),
        );
        await expectVisitedPalaceCount(page, 1);
      });
    });
  }
});

import { SEOUL_PALACE_IDS } from '@/core/catalog/collections';

import type { Flow } from '../run-flow';

const ICE_FESTIVAL_ID = 'tour-507599';

export const PLACE_FLOWS: Flow[] = [
  {
    name: 'place',
    async visitStates({ page, t, pressButtons, openPlace, closeSheet, reportState, reportSection }) {
      await openPlace(ICE_FESTIVAL_ID);
      await reportState('festival', t('festivals.startsTomorrow'));
      await pressButtons(t('common.back'));

      await openPlace(SEOUL_PALACE_IDS.gyeongbokgung);
      await reportState('heading', page.getByTestId('place-detail').getByRole('heading').first());
      await pressButtons(t('place.save'), t('place.visit.mark'));
      await reportState('actions', t('place.visit.today'));
      await reportSection('description', t('place.about.title'));
      await reportSection('facts', t('place.facts.title'));
      await reportSection('events', t('history.related.title'));
      await reportSection('nearby', t('place.nearby.places'));

      await page.evaluate(() =>
        window.simulatedDevice.links.store.setState({ handledSchemes: ['geo', 'nmap', 'kakaomap'] }),
      );
      await pressButtons(t('place.mapApp.open'));
      await reportState('map-app-sheet', page.getByRole('dialog'));
      await closeSheet();
      await pressButtons(t('place.driver.title'));
      await reportState('driver-card', page.getByTestId('driver-card'));
    },
  },
  {
    name: 'player',
    async visitStates({ page, t, pressButtons, pressControl, openPlace, openTab, enterQuery, reportState }) {
      await page.evaluate(() => window.simulatedDevice.speech.store.setState({ voiceLanguages: [] }));
      await openPlace(SEOUL_PALACE_IDS.gyeongbokgung);
      await pressButtons(t('audio.guide.play'));
      await reportState('missing-voice', t('audio.errorTitle.missingVoice'));

      await page.evaluate(() => {
        const { store } = window.simulatedDevice.speech;
        store.setState({ ...store.getInitialState(), isEngineFailing: true });
      });
      await pressButtons(t('common.retry'));
      await reportState('engine-failure', t('audio.errorTitle.engineFailure'));

      // An utterance that never ends keeps the player on its first sentence.
      await page.evaluate(() => {
        window.simulatedDevice.speech.speak = (_utterance, listener) => listener.onProgress(0.9);
      });
      await pressButtons(t('common.retry'));
      await reportState('highlight', page.getByTestId('highlighted-sentence'));
      await pressButtons(new RegExp(t('audio.speed')));
      await reportState('speed-sheet', page.getByRole('dialog'));
      await pressControl('radio', t('audio.rate', { rate: 1.25 }));
      await pressButtons(t('audio.control.pause'), t('common.back'));
      await openTab('Explore');
      await reportState('above-tab-bar', page.getByTestId('explore-count'));

      await openTab('Map');
      await enterQuery('Seoul Lantern');
      await page.getByTestId('catalog-map').getByTestId('place-row').first().click();
      await reportState('below-map-card', t('map.viewDetails'));
      await openTab('Festivals');
      await pressButtons(t('festivals.mapView'));
      await pressControl('checkbox', t('festivals.weekend'));
      await reportState('below-festival-map', t('festivals.mapNotice'));
    },
  },
];

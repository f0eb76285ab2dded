import { screen, waitFor, within } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/render-app';
import { renderPlaceDetail } from '@/dev/testing/render-place-detail';

const texts = {
  en: { name: 'North Palace', address: '1 Gunggwol-ro, Seoul' },
  ko: { name: '북궐', address: '서울 궁궐로 1' },
};

it('shows the request, the name and the address in Korean', async () => {
  await renderPlaceDetail({ texts }, { settings: { language: 'th' } });

  await pressControl('button', 'แสดงให้คนขับดู');

  const card = within(await screen.findByTestId('driver-card'));
  expect(card.getByText('기사님, 이곳으로 가 주세요.')).toBeVisible();
  expect(card.getByText('북궐')).toBeVisible();
  expect(card.getByText('서울 궁궐로 1')).toBeVisible();
});

it('copies the Korean name and address', async () => {
  const { services } = await renderPlaceDetail({ texts });
  const copyToClipboard = jest.spyOn(services, 'copyToClipboard').mockResolvedValue(true);
  await pressControl('button', 'Show to a driver');

  await pressControl('button', 'Copy');

  expect(await screen.findByText('Name and address copied')).toBeVisible();
  expect(copyToClipboard).toHaveBeenCalledWith('북궐\n서울 궁궐로 1');
});

it('speaks the card with a Korean voice', async () => {
  const { speech } = (await renderPlaceDetail({ texts })).services;
  await pressControl('button', 'Show to a driver');

  await pressControl('button', 'Say it in Korean');

  await waitFor(() =>
    expect(speech.store.getState().utterance).toMatchObject({
      text: expect.stringMatching(/가 주세요\.\s북궐\s서울 궁궐로 1/),
      voice: { language: 'ko' },
    }),
  );
});

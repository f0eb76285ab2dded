import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { Providers } from '@/app/providers';
import { PlacePhoto } from '@/components/places/place-photo';
import { pressControl } from '@/dev/testing/render-app';
import { createTestServices, launchRuntime } from '@/dev/testing/test-runtime';

import { AudioGuideButton, AudioGuideIconButton } from './audio-guide-buttons';
import { AudioGuideProvider } from './audio-guide-provider';
import { MiniPlayer } from './mini-player';
import { NarratedText } from './narrated-text';
import { useSpeakKorean } from '../hooks/use-speak-korean';

const TRACK = {
  placeId: 'tour-1',
  name: 'Test Site',
  description: { text: 'The gate. The halls.', language: 'en' },
};
const OTHER_TRACK = { ...TRACK, placeId: 'tour-2' };
const Stack = createNativeStackNavigator();

function PhraseConsumer() {
  useSpeakKorean();
  return null;
}

const PLAYER_CONSUMERS = {
  button: <AudioGuideButton track={TRACK} />,
  otherButton: <AudioGuideIconButton track={OTHER_TRACK} />,
  text: <NarratedText track={TRACK} />,
  otherText: <NarratedText track={OTHER_TRACK} />,
  phrase: <PhraseConsumer />,
  miniPlayer: <MiniPlayer />,
};

async function renderPlayingTrack() {
  const services = createTestServices();
  const renderedIds = new Set();
  const consumers = Object.entries(PLAYER_CONSUMERS).map(([id, element]) => (
    <Profiler key={id} id={id} onRender={() => renderedIds.add(id)}>
      {element}
    </Profiler>
  ));
  render(
    <Providers runtime={await launchRuntime(services)}>
      <NavigationContainer>
        <AudioGuideProvider>
          <Stack.Navigator>
            <Stack.Screen name="Test">{() => consumers}</Stack.Screen>
          </Stack.Navigator>
        </AudioGuideProvider>
      </NavigationContainer>
    </Providers>,
  );
  await pressControl('button', 'Play audio guide');
  await waitFor(() => screen.UNSAFE_getByType(PlacePhoto));
  renderedIds.clear();
  return { speech: services.speech, renderedIds };
}

it('re-renders only the mini player at a new word', async () => {
  const { speech, renderedIds } = await renderPlayingTrack();

  act(() => speech.reportProgress(4 / 9));

  expect(renderedIds).toEqual(new Set(['miniPlayer']));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 20 });
});

it('re-renders only the mini player and the highlighted text at a new sentence', async () => {
  const { speech, renderedIds } = await renderPlayingTrack();

  act(() => speech.endUtterance('completed'));

  expect(renderedIds).toEqual(new Set(['miniPlayer', 'text']));
});

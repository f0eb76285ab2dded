import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { buildPlaceWebUrl, URL_SCHEME } from '@/core/links/place-links';

import { PanelButton, PanelSection, PanelText, type ControlsProps } from './panel-controls';

const MAP_APP_SCHEMES = { 'System map': 'geo', 'Naver Map': 'nmap', KakaoMap: 'kakaomap' };

export function LinkControls({ services: { config, links, sharing } }: ControlsProps): ReactNode {
  const { lastSharedLink } = useStore(sharing.store);
  const { handledSchemes, openedUrls } = useStore(links.store);

  function toggleScheme(scheme: string): void {
    const otherSchemes = handledSchemes.filter((other) => other !== scheme);
    links.store.setState({
      handledSchemes: handledSchemes.includes(scheme) ? otherSchemes : [...otherSchemes, scheme],
    });
  }

  return (
    <>
      <PanelSection title="Links">
        <PanelText>Last shared: {lastSharedLink?.url ?? 'nothing'}</PanelText>
        {lastSharedLink && (
          <PanelButton label="Open shared link" onPress={() => links.receiveUrl(lastSharedLink.url)} />
        )}
        <PanelButton
          label="Open unknown id"
          onPress={() => links.receiveUrl(buildPlaceWebUrl(config.linkHost, 'tour-0'))}
        />
        <PanelButton
          label="Open malformed id"
          onPress={() => links.receiveUrl(`${URL_SCHEME}://place/%E0%A4%A`)}
        />
      </PanelSection>
      <PanelSection title="Installed map apps">
        {Object.entries(MAP_APP_SCHEMES).map(([label, scheme]) => (
          <PanelButton
            key={scheme}
            label={label}
            isSelected={handledSchemes.includes(scheme)}
            onPress={() => toggleScheme(scheme)}
          />
        ))}
        <PanelText>Last URL opened in another app: {openedUrls.at(-1) ?? 'none'}</PanelText>
      </PanelSection>
    </>
  );
}

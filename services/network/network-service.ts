/** `metered` is any connection that is not known to be Wi-Fi: cellular, a VPN or an unknown type. */
export type ConnectionType = 'wifi' | 'metered' | 'offline';

export interface NetworkService {
  getConnectionType(): Promise<ConnectionType>;
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}

import { getNetworkStateAsync } from 'expo-network';
import type { Network } from '../ports/Network';

export const expoNetwork: Network = {
  // Not isInternetReachable: the server may be on a company network that has no way out.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
};

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** This can be true with no way to the server: a failed request is the truth. */
export async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}

export function onConnectionChange(listener: (online: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
  return () => subscription.remove();
}

import { useEffect, useState } from 'react';
import { isOnline, onConnectionChange } from '../../platform/network';

export function useOnline(): boolean {
  const [online, setOnline] = useState(true);
  useEffect(() => {
    void isOnline().then(setOnline);
    return onConnectionChange(setOnline);
  }, []);
  return online;
}

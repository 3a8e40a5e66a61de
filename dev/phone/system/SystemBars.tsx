import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export function SystemBars({ isOnLight }: { isOnLight: boolean }): ReactElement {
  const color = isOnLight ? '#111114' : '#FFFFFF';
  return (
    <div style={{ color }} aria-hidden>
      <div className="status-bar" data-masked>
        <time>9:41</time>
        <Ionicons name="airplane" size={15} color={color} />
        <Ionicons name="battery-full" size={20} color={color} />
      </div>
      <div className="gesture-bar" data-masked />
    </div>
  );
}

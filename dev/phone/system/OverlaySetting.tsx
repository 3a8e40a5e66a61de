import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EyeBubble } from '@/components/overlay/EyeBubble';

import type { FakeOverlay } from '../../fakes/FakeOverlay';

export function OverlaySetting({ overlay }: { overlay: FakeOverlay }): ReactElement {
  const permission = useStore(overlay.store, (state) => state.permission);
  return (
    <div className="system-setting" role="dialog" aria-label="Display over other apps">
      <button aria-label="Navigate up" onClick={() => overlay.closePermissionSettings()}>
        <Ionicons name="arrow-back" size={24} color="#FFFFFF" />
      </button>
      <h2>Display over other apps</h2>
      <figure>
        <EyeBubble diameter={56} />
        Askance
      </figure>
      <label>
        Allow display over other apps
        <input
          type="checkbox"
          role="switch"
          checked={permission === 'granted'}
          disabled={permission === 'unsupported'}
          onChange={({ target }) => overlay.setPermission(target.checked ? 'granted' : 'denied')}
        />
      </label>
      <p>Allow this app to display on top of other apps you’re using.</p>
    </div>
  );
}

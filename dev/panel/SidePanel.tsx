import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { OverlayPermission } from '@/lib/overlay/Overlay';

import { FileButton } from '../FileButton';
import type { Phone } from '../phone/createPhone';
import { Choice, Group, SampleButtons } from './controls';

function ShareGroup({ phone }: { phone: Phone }): ReactElement {
  return (
    <Group title="Share to Askance">
      <SampleButtons onSelect={phone.shareFile} />
      <div className="actions">
        <FileButton onSelect={phone.shareFile}>Share a file…</FileButton>
        <button onClick={phone.shareLink}>Share a link</button>
      </div>
    </Group>
  );
}

function FeedGroup({ phone }: { phone: Phone }): ReactElement {
  const isEyeActive = useStore(phone.services.overlay.store, (state) => state.isActive);
  const [hasPostFailed, setPostFailed] = useState(false);

  function postFile(file: Blob): void {
    setPostFailed(false);
    phone.postToFeed(file).catch(() => setPostFailed(true));
  }

  return (
    <Group title="Scan another app">
      <SampleButtons onSelect={postFile} />
      <div className="actions">
        <FileButton accept="image/*,video/*" onSelect={postFile}>
          Post a photo or video…
        </FileButton>
        <button onClick={phone.postProtectedVideo}>Protected playback</button>
      </div>
      {hasPostFailed && (
        <p role="alert">This browser can’t show that file. For video, use H.264 or WebM.</p>
      )}
      <p>
        {isEyeActive ? 'Open a post, then tap the eye. ' : 'The floating eye is off. '}
        {!isEyeActive && <button onClick={phone.enableEye}>Turn the eye on</button>}
      </p>
    </Group>
  );
}

function DeviceGroup({ phone }: { phone: Phone }): ReactElement {
  const { overlay, options, security, lifecycle } = phone;
  const { overlayPermission, engineMode, stubPAi } = useStore(options);
  const [securityNote, setSecurityNote] = useState('');

  /** These changes happen in Android's settings, so Askance pauses and resumes around them. */
  function changeInSettings(change: () => void): void {
    const wasForeground = lifecycle.isForeground();
    lifecycle.setForeground(false);
    change();
    lifecycle.setForeground(wasForeground);
  }

  function renderSecurityButton(label: string, note: string, change: () => void): ReactElement {
    const handleClick = (): void => {
      changeInSettings(change);
      setSecurityNote(note);
    };
    return <button onClick={handleClick}>{label}</button>;
  }

  return (
    <Group title="Device">
      <Choice<OverlayPermission>
        label="Overlay"
        options={{ granted: 'Allowed', denied: 'Denied', unsupported: 'Unsupported' }}
        value={overlayPermission}
        onChange={(permission) => changeInSettings(() => overlay.setPermission(permission))}
      />
      <Choice
        label="Engine"
        options={{ real: 'Real', stub: 'Stub', failing: 'Failing' }}
        value={engineMode}
        onChange={(mode) => options.setState({ engineMode: mode })}
      />
      {engineMode === 'stub' && (
        <label className="setting">
          <span>pAi {stubPAi.toFixed(2)}</span>
          <input
            type="range"
            max={1}
            step={0.01}
            value={stubPAi}
            onChange={({ target }) => options.setState({ stubPAi: target.valueAsNumber })}
          />
        </label>
      )}
      <div className="actions">
        {renderSecurityButton('New fingerprint', 'A new fingerprint was enrolled.', () =>
          security.enrolBiometric(),
        )}
        {renderSecurityButton('No fingerprints', 'Every fingerprint was removed.', () =>
          security.removeBiometrics(),
        )}
        {renderSecurityButton('No screen lock', 'The screen lock was removed.', () =>
          security.removeScreenLock(),
        )}
      </div>
      {securityNote && <p role="status">{securityNote}</p>}
    </Group>
  );
}

interface SidePanelProps {
  phone: Phone;
  onForceQuit(): void;
}

export function SidePanel({ phone, onForceQuit }: SidePanelProps): ReactElement {
  const { isForeground } = useStore(phone.lifecycle.store);
  return (
    <>
      <ShareGroup phone={phone} />
      <FeedGroup phone={phone} />
      <DeviceGroup phone={phone} />
      <nav className="actions" aria-label="Android">
        <button onClick={phone.pressBack}>Back</button>
        <button onClick={() => phone.lifecycle.setForeground(!isForeground)}>
          {isForeground ? 'Switch to the feed' : 'Switch to Askance'}
        </button>
        <button onClick={onForceQuit}>Force-quit</button>
      </nav>
    </>
  );
}

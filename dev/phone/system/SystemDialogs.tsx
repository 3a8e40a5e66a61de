import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { FileButton } from '../../FileButton';
import { fetchSamplePhoto, SAMPLE_PHOTOS } from '../../samples/samplePhotos';
import type { Phone } from '../createPhone';
import { OverlaySetting } from './OverlaySetting';

interface DialogProps {
  icon: ComponentProps<typeof Ionicons>['name'];
  title: string;
  children: ReactNode;
}

function Dialog({ icon, title, children }: DialogProps): ReactElement {
  return (
    <div className="system-scrim">
      <div className="system-dialog" role="dialog" aria-label={title}>
        <Ionicons name={icon} size={32} color="#A8C7FA" />
        <h2>{title}</h2>
        {children}
      </div>
    </div>
  );
}

/** Mocks of the screens that Android itself draws. */
export function SystemDialogs({ phone }: { phone: Phone }): ReactElement {
  const { overlay, screenCapture } = phone;
  const { authentication, photoPicker } = useStore(phone.system);
  const { pendingConsent } = useStore(screenCapture.store);
  const isSettingOpen = useStore(overlay.store, (state) => state.isPermissionSettingOpen);
  const isBiometric = authentication?.prompt.kind === 'biometric';

  return (
    <>
      {isSettingOpen && <OverlaySetting overlay={overlay} />}
      {pendingConsent && (
        <Dialog icon="phone-portrait-outline" title="Share your screen with Askance?">
          <p>When you share your entire screen, anything on it is visible to Askance.</p>
          <footer>
            <button onClick={() => screenCapture.refuse()}>Cancel</button>
            <button onClick={() => screenCapture.grant()}>Share screen</button>
          </footer>
        </Dialog>
      )}
      {authentication && (
        <Dialog icon={isBiometric ? 'finger-print' : 'keypad'} title={authentication.prompt.title}>
          <p>{isBiometric ? 'Touch the fingerprint sensor.' : 'Enter your PIN.'}</p>
          <footer>
            <button onClick={() => authentication.resolve('cancelled')}>Fail</button>
            {isBiometric && (
              <button onClick={() => authentication.resolve('lockedOut')}>Lock out</button>
            )}
            <button onClick={() => authentication.resolve('authenticated')}>Authenticate</button>
          </footer>
        </Dialog>
      )}
      {photoPicker && (
        <Dialog icon="images-outline" title="Select a photo">
          <div className="picker-grid">
            {SAMPLE_PHOTOS.map((photo) => (
              <button
                key={photo.name}
                onClick={() => void fetchSamplePhoto(photo).then(photoPicker.resolve)}
              >
                <img src={photo.uri} alt={photo.name} />
              </button>
            ))}
          </div>
          <footer>
            <button onClick={() => photoPicker.resolve(null)}>Cancel</button>
            <FileButton accept="image/*" onSelect={photoPicker.resolve}>
              Browse…
            </FileButton>
          </footer>
        </Dialog>
      )}
    </>
  );
}

import './phone.css';

import { use, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '@/app/App';

import { fetchSamplePhoto, SAMPLE_PHOTOS } from '../samples/samplePhotos';
import { createPhone, type Phone } from './createPhone';
import { FeedApp } from './feed/FeedApp';
import { createPhotoPost } from './feed/feedPost';
import { OverlayWindows } from './overlay/OverlayWindows';
import { SystemBars } from './system/SystemBars';
import { SystemDialogs } from './system/SystemDialogs';
import { useTouchSlop } from './useTouchSlop';

let phoneStart: Promise<Phone> | undefined;

async function startPhone(): Promise<Phone> {
  window.phone = createPhone(await createPhotoPost(await fetchSamplePhoto(SAMPLE_PHOTOS[0])));
  window.frameElement?.dispatchEvent(new Event('phonestart'));
  return window.phone;
}

/** The phone's whole display: Askance, and above it the other app, the overlay and the system. */
export function PhoneScreen(): ReactElement {
  const phone = use((phoneStart ??= startPhone()));
  const { isForeground } = useStore(phone.lifecycle.store);
  const post = useStore(phone.system, (state) => state.post);
  const isSettingOpen = useStore(phone.overlay.store, (state) => state.isPermissionSettingOpen);
  const touchHandlers = useTouchSlop();

  return (
    <>
      <div className="askance" inert={!isForeground} aria-hidden={!isForeground} {...touchHandlers}>
        <App services={phone.services} />
      </div>
      <div className="system-layer">
        {!isForeground && <FeedApp post={post} />}
        <OverlayWindows overlay={phone.overlay} />
        <SystemDialogs phone={phone} />
        <SystemBars isOnLight={!isForeground && !isSettingOpen} />
      </div>
    </>
  );
}

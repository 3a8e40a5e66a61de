import './workbench.css';

import { useFonts } from 'expo-font';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { FONT_ASSETS } from '@/components/ui/fontAssets';

import { DEFAULT_DISPLAY } from '../fakes/FakeOverlay';
import type { Phone } from '../phone/createPhone';
import { SidePanel } from './SidePanel';

const BEZEL_PX = 10;
const PAGE_MARGIN_PX = 16;

/**
 * The phone runs in an iframe, so the app sees a phone-sized window, and a force-quit really
 * discards its memory.
 */
export function Workbench(): ReactElement {
  useFonts(FONT_ASSETS);
  const iframe = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<Phone | null>(null);
  const { width, height } = DEFAULT_DISPLAY;
  const availableHeight = useWindowDimensions().height - 2 * (BEZEL_PX + PAGE_MARGIN_PX);
  const scale = Math.min(1, availableHeight / height);

  useEffect(() => {
    const element = iframe.current;
    const handlePhoneStart = (): void => setPhone(element?.contentWindow?.phone ?? null);
    element?.addEventListener('phonestart', handlePhoneStart);
    return () => element?.removeEventListener('phonestart', handlePhoneStart);
  }, []);

  function forceQuit(): void {
    setPhone(null);
    iframe.current?.contentWindow?.location.reload();
  }

  return (
    <main className="workbench">
      <div
        className="phone-frame"
        style={{ width: width * scale, height: height * scale, borderWidth: BEZEL_PX }}
      >
        <iframe ref={iframe} title="Phone" src="?phone" style={{ width, height, scale }} />
      </div>
      <aside className="side-panel">
        <header>
          <h1>Askance preview</h1>
          <p>
            The real app and detection engine, running in this tab. Only Android is simulated, and
            no file leaves your computer.
          </p>
        </header>
        {phone && <SidePanel phone={phone} onForceQuit={forceQuit} />}
      </aside>
    </main>
  );
}

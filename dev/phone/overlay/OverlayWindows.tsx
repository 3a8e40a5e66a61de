import './overlay.css';

import type { CSSProperties, ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeOverlay } from '../../fakes/FakeOverlay';
import { MockBubble } from './MockBubble';
import { MockResultPanel } from './MockResultPanel';

/** Draws what the native overlay would, from the same arguments. */
export function OverlayWindows({ overlay }: { overlay: FakeOverlay }): ReactElement | null {
  const { appearance, bubble, pill, panel, toast } = useStore(overlay.store);
  if (!appearance) return null;

  const { colors, labels } = appearance;
  const colorVariables = Object.entries(colors).map(([name, color]) => [`--${name}`, color]);
  return (
    <div className="overlay" style={Object.fromEntries(colorVariables)}>
      {bubble && <MockBubble overlay={overlay} layout={bubble} label={labels.bubble} />}
      {pill && (
        <div className="overlay-pill" role="status" aria-label="Scan progress" data-masked>
          <i style={{ '--fraction': pill.fraction } as CSSProperties} />
          <p>
            <b>{pill.countText}</b>
            <span>{pill.signalText}</span>
          </p>
          <button onClick={() => overlay.emit('onCancelPress')}>{labels.cancel}</button>
        </div>
      )}
      {panel && <MockResultPanel overlay={overlay} panel={panel} appearance={appearance} />}
      {toast && (
        <div
          className="overlay-toast"
          role="alert"
          onAnimationEnd={() => overlay.store.setState({ toast: null })}
        >
          {toast.text}
        </div>
      )}
    </div>
  );
}

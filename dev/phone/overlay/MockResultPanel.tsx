import Ionicons from '@expo/vector-icons/Ionicons';
import type { CSSProperties, ReactElement } from 'react';

import type { OverlayAppearance, ResultPanel } from '@/lib/overlay/Overlay';

import type { FakeOverlay } from '../../fakes/FakeOverlay';

interface MockResultPanelProps {
  overlay: FakeOverlay;
  panel: ResultPanel;
  appearance: OverlayAppearance;
}

export function MockResultPanel({
  overlay,
  panel,
  appearance,
}: MockResultPanelProps): ReactElement {
  const { title, titleColor, subtitle, note, scalePosition, actionLabel, thumbnail } = panel;
  const { colors, labels, scaleColors, scaleLabels } = appearance;
  return (
    <section
      className="overlay-panel"
      aria-label="Result panel"
      style={{ '--tint': titleColor } as CSSProperties}
    >
      <header>
        {thumbnail && 'uri' in thumbnail && <img src={thumbnail.uri} alt="" />}
        <hgroup>
          <h2>{title}</h2>
          {subtitle && <p>{subtitle}</p>}
        </hgroup>
        <button aria-label={labels.close} onClick={() => overlay.emit('onPanelClose')}>
          <Ionicons name="close" size={18} color={colors.secondaryText} />
        </button>
      </header>
      <p>{note}</p>
      {scalePosition !== null && (
        <div className="overlay-scale">
          <div>
            {scaleColors.map((color) => (
              <i key={color} style={{ background: color }} data-active={color === titleColor} />
            ))}
            <b style={{ left: `${scalePosition * 100}%` }} />
          </div>
          <footer>
            {scaleLabels.map((label) => (
              <span key={label}>{label}</span>
            ))}
          </footer>
        </div>
      )}
      {actionLabel && <button onClick={() => overlay.emit('onPanelAction')}>{actionLabel}</button>}
    </section>
  );
}

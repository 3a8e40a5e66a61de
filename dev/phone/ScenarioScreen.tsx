import './phone.css';

import type { ReactElement } from 'react';

import { ScenarioApp } from '../scenarios/ScenarioApp';
import { SystemBars } from './system/SystemBars';

export function ScenarioScreen({ name }: { name: string }): ReactElement {
  return (
    <>
      <ScenarioApp name={name} />
      <div className="system-layer">
        <SystemBars isOnLight={false} />
      </div>
    </>
  );
}

import './preview.css';

import type { ReactElement } from 'react';

import { Workbench } from './panel/Workbench';
import { PhoneScreen } from './phone/PhoneScreen';
import { ScenarioScreen } from './phone/ScenarioScreen';

/**
 * One bundle serves three pages: the workbench, the phone inside its iframe (`?phone`), and one
 * scripted state of the app (`?scenario=NAME`).
 */
export function Preview(): ReactElement {
  const parameters = new URLSearchParams(window.location.search);
  const scenarioName = parameters.get('scenario');
  if (scenarioName) return <ScenarioScreen name={scenarioName} />;
  return parameters.has('phone') ? <PhoneScreen /> : <Workbench />;
}

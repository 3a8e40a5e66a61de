import { useEffect, useState, type ReactElement } from 'react';

import { App } from '@/app/App';
import type { Services } from '@/lib/services';

import { createScenarioServices } from './createScenarioServices';
import { emulateFontScale } from './emulateFontScale';
import { SCENARIOS } from './scenarios';

export function ScenarioApp({ name }: { name: string }): ReactElement | null {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(`scenario "${name}" is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    emulateFontScale();
    void createScenarioServices(scenario).then(setServices);
  }, [scenario]);
  return services && <App services={services} />;
}

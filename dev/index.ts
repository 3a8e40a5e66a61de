import { registerRootComponent } from 'expo';

import { Preview } from './Preview';

registerRootComponent(Preview);

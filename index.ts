import { registerRootComponent } from 'expo';

import { launch } from '@/modules/shell';

registerRootComponent(launch());

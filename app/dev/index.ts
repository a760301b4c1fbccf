import { registerRootComponent } from 'expo';

import { createDeviceRoot } from './preview/createDeviceRoot';
import { Workbench } from './preview/Workbench';

const MIN_WORKBENCH_WIDTH = 800;

// The workbench embeds this same page in a frame of phone width, which then shows the app.
registerRootComponent(window.innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : createDeviceRoot());

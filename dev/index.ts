import './standIns/sheetInputFix';
import './console';
import { createApp } from '@bahane/app/src/createApp';
import { registerRootComponent } from 'expo';
import { browserPorts } from './browserPorts';

registerRootComponent(createApp(browserPorts()));

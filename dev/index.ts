import './standIns/networkProbe';
import './standIns/sheetInputFix';
import './console';
import { createApp } from '@bahane/app/src/createApp';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { browserPorts } from './browserPorts';

// Apple and Google sign-in end in a pop-up, which hands its address to the window that opened it.
if (window.opener) maybeCompleteAuthSession();
registerRootComponent(createApp(browserPorts()));

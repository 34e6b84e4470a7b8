import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './src/createApp';
import { productionPorts } from './src/platform/productionPorts';

registerRootComponent(createApp(productionPorts(Constants.expoConfig?.extra)));

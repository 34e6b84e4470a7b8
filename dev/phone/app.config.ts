// Lets Expo load a second TypeScript file from this one.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import app from '../../app/app.config';

/** The app's own configuration, with its files named from this folder. */
export default JSON.parse(JSON.stringify(app).replaceAll('"./', '"../../app/')) as ExpoConfig;

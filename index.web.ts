import { registerRootComponent } from 'expo';
import { setUpPreview } from './src/preview';

registerRootComponent(setUpPreview());

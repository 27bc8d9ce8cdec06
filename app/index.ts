import './src/localization/i18next';
import './src/outbox/backgroundUpload';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);

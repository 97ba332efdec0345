import './src/config/polyfills';
import './src/background/permitPush';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);

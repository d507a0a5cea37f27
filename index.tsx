import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { deviceServices } from './src/device/deviceServices';

registerRootComponent(() => <App services={deviceServices} />);

import '../global.css';
import './page.css';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { App } from '~/App';
import type { Services } from '~/services/services';
import { ControlPanel } from './ControlPanel';
import { useControls } from './controls';
import { addSampleSightings } from './sample-sightings';
import { watchConnection } from './stand-ins/connection';
import { openCatalogue, openLog } from './stand-ins/databases';
import { pickDateTime } from './stand-ins/date-time';
import { location } from './stand-ins/location';
import { OutlineMap } from './stand-ins/OutlineMap';
import { pictureSource } from './stand-ins/pictures';

const services: Services = {
  openCatalogue,
  openLog,
  pictureSource,
  location,
  watchConnection,
  MapView: OutlineMap,
  pickDateTime,
};

// For the browser checks, and for a window too narrow to show the panel.
Object.assign(window, { wingseed: { setControls: useControls.setState, addSampleSightings } });

registerRootComponent(() => (
  <>
    <link rel="icon" href={Asset.fromModule(require('../assets/brand/favicon.png')).uri} />
    <App services={services} />
    <ControlPanel />
  </>
));

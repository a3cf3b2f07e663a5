import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from './App';
import type {Services} from './services/types';
import {getAppStore} from './store/appStore';
import {runBackgroundWork} from './store/backgroundWork';

export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
  services.backgroundTasks.register(() =>
    getAppStore(services).dispatch(runBackgroundWork()),
  );
}

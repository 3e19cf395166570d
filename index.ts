import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './App';
import { createIosPlatform } from './src/platform';

const platform = createIosPlatform();

function Root(): ReactElement {
  return createElement(App, { platform });
}

registerRootComponent(Root);

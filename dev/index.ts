import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { devServices } from './dev-services';
import { SampleDataButton } from './SampleDataButton';

registerRootComponent(() =>
  createElement(App, { services: devServices }, createElement(SampleDataButton)),
);

import './global.css';

import { registerRootComponent } from 'expo';
import { config } from 'zod';

import { App } from './App';

// The browser's content policy forbids eval, which zod would otherwise try.
config({ jitless: true });

registerRootComponent(App);

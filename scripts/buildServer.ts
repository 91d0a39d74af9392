import { bin } from '../package.json';
import { bundleServer } from './bundleServer';

bundleServer(bin['route-sales']);

import { printBanner } from './banner';
import { devSettings, exitWith, startDevServer } from './start';

const { url, hasDemo } = await startDevServer(devSettings()).catch(exitWith);
printBanner({ API: url, 'Dev page': `${url}/dev` }, hasDemo);

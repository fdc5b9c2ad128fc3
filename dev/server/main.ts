import { printBanner } from './banner';
import { devSettings, exitWith, startDevServer } from './start';

printBanner(await startDevServer(devSettings()).catch(exitWith));

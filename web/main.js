import {launch, loadRuntime} from './launch';

loadRuntime().then(launch);

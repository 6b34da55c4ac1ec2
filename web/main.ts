import {openDatabaseEarly} from '../src/native/database.web';

openDatabaseEarly();
import('./showApp');

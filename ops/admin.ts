import { adminCommand } from './adminCommand';
import { runScript } from './project';

void runScript(adminCommand);

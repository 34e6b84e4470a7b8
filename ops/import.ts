import { importCommand } from './importCommand';
import { runScript } from './project';

void runScript(importCommand);

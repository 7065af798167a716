import { EmulatorEnvironment } from '../../../dev/testing/sync/EmulatorEnvironment';
import { describeAccountScenarios } from './accountScenarios';
import { describeBackendContract } from './backendContract';
import { describeFormatScenarios } from './formatScenarios';
import { describeRecordScenarios } from './recordScenarios';

const environment = new EmulatorEnvironment();

afterAll(() => environment.dispose());

describeBackendContract(environment);
describeRecordScenarios(environment);
describeAccountScenarios(environment);
describeFormatScenarios(environment);

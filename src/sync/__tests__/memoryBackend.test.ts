import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { describeAccountScenarios } from './accountScenarios';
import { describeBackendContract } from './backendContract';
import { describeFormatScenarios } from './formatScenarios';
import { describeRecordScenarios } from './recordScenarios';

const environment = new MemoryEnvironment();

describeBackendContract(environment);
describeRecordScenarios(environment);
describeAccountScenarios(environment);
describeFormatScenarios(environment);

import { createSuiteConfig } from '../support/createSuiteConfig';

export default createSuiteConfig('*.screens.ts');

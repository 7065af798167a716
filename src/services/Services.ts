import type { CoreServices } from './CoreServices';

/** Everything outside the JavaScript runtime. An entry point supplies the implementations. */
export type Services = CoreServices;

export { default as saveService } from './saveService.js';

export { wishesIn } from './feedback.ts';
export { subjectsOf } from './headline.ts';

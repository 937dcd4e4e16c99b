export { openStudio as default } from '@daybrief/studio';

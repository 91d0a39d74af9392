export { runStatement as runSelect } from './runStatement';

export { default } from './DayField.web';

import { getToday } from '../i18n/dates.js';
import { DateTimePrompt } from './DateTimePrompt.jsx';

/** Asks for a calendar day, "YYYY-MM-DD". `initialDate` defaults to today. */
export function DatePrompt({ title, initialDate, onConfirm, onClose }) {
  return (
    <DateTimePrompt
      title={title}
      modes={['date']}
      initialValue={`${initialDate ?? getToday()}T12:00`}
      onConfirm={(localDateTime) => onConfirm(localDateTime.split('T')[0])}
      onClose={onClose}
    />
  );
}

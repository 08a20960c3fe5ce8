import moment from 'moment';
import type * as phone from './DateTimeInput';

export const DateTimeInput: typeof phone.DateTimeInput = (props) => {
  const { label, value, onChange, scheme, style } = props;
  return (
    <input
      type="datetime-local"
      aria-label={label}
      // Without a limit the year takes six digits, and typing doesn't move on to the hour.
      max="9999-12-31T23:59"
      value={value ? moment(value).format(moment.HTML5_FMT.DATETIME_LOCAL) : ''}
      onChange={({ target }) => onChange(target.value ? moment(target.value).toDate() : null)}
      style={{
        color: String(style.color),
        fontSize: style.fontSize,
        padding: style.padding,
        colorScheme: scheme,
        fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
        background: 'none',
        border: 0,
        minWidth: 0,
      }}
    />
  );
};

import BrowserDateTimeInput from './BrowserDateTimeInput';

export default function DateInput({ label, value, onChange, error, minDay, maxDay, isClearable = false }) {
  return (
    <BrowserDateTimeInput
      type="date"
      label={label}
      value={value}
      onChange={onChange}
      error={error}
      min={minDay ?? '1900-01-01'}
      max={maxDay ?? '2099-12-31'}
      isClearable={isClearable}
    />
  );
}

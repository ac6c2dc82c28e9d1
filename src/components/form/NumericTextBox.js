import { useState } from 'react';
import FilteredTextBox from './FilteredTextBox';

// A minus sign is let through so that it is refused, rather than dropped unnoticed.
const NUMBER_CHARACTER = /[\d.,\s'’−-]/;

/** Keeps the text as typed while reporting its number: null when blank, NaN when `parse` rejects it. */
export default function NumericTextBox({ value = null, onChange, parse, format, ...textBoxProps }) {
  const [draft, setDraft] = useState(null);

  function handleChange(text) {
    const parsedValue = text.trim() === '' ? null : parse(text);
    setDraft({ text, value: parsedValue });
    onChange(parsedValue);
  }

  const formattedText = Number.isFinite(value) ? format(value) : '';
  return (
    <FilteredTextBox
      allowedCharacter={NUMBER_CHARACTER}
      selectTextOnFocus
      value={draft && Object.is(draft.value, value) ? draft.text : formattedText}
      onChange={handleChange}
      onBlur={() => Number.isFinite(value) && setDraft(null)}
      {...textBoxProps}
    />
  );
}

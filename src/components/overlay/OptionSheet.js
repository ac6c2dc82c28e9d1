import { filterBySearchText } from '@bluebell/functions/domain/text';
import { useState } from 'react';
import { sortBy } from 'remeda';
import useIsWide from '../../hooks/useIsWide';
import Button from '../Button';
import DividedRows from '../DividedRows';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SearchInput from '../SearchInput';
import Sheet from './Sheet';
import SheetList from './SheetList';

const MAX_UNSEARCHED_OPTION_COUNT = 7;
const MAX_UNSORTED_OPTION_COUNT = 25;

/**
 * A searchable list of `options`: `[{ value, label, caption, detail, icon, hue, avatarName }]`.
 * Calls `onSelect(value)` for each tap, and closes after it unless `isMultiple`.
 */
export default function OptionSheet({
  title,
  options,
  selectedValues = [],
  isMultiple = false,
  emptyMessage = 'There is nothing to choose yet.',
  onSelect,
  onClose,
}) {
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT || options.length === 0;

  // In a long list the current choice would be out of sight, so it comes first.
  const isChoiceFirst = !isMultiple && options.length > MAX_UNSORTED_OPTION_COUNT;
  const orderedOptions = isChoiceFirst ? sortBy(options, ({ value }) => !selectedValues.includes(value)) : options;
  const matches = filterBySearchText(orderedOptions, searchText, (option) => `${option.label} ${option.caption ?? ''}`);
  // An icon in every row keeps the selected option's `detail` aligned with the others.
  const hasIconColumn = isMultiple || options.some(({ value, detail }) => detail && selectedValues.includes(value));
  const unselectedIcon = hasIconColumn ? <Icon name="ellipse" size={24} color="muted" /> : null;

  function selectOption(value) {
    if (!isMultiple) onClose();
    onSelect(value);
  }

  function renderOption({ value, label, detail, ...rowProps }) {
    const isSelected = selectedValues.includes(value);

    return (
      <ListRow
        key={String(value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={label}
        value={detail}
        trailing={isSelected ? <Icon name="checkmark-circle" size={24} color="accent" isFilled /> : unselectedIcon}
        onPress={() => selectOption(value)}
        {...rowProps}
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isScrollable={!isSearchable}
      footer={isMultiple && <Button label="Done" onPress={onClose} />}
    >
      {isSearchable ? (
        <>
          <SearchInput
            label="Search"
            value={searchText}
            onChange={setSearchText}
            onSubmitEditing={() => matches.length === 1 && selectOption(matches[0].value)}
            autoFocus={isWide}
          />
          <SheetList
            items={matches}
            getKey={(option) => String(option.value)}
            renderRow={renderOption}
            emptyMessage={searchText ? 'Nothing matches that search.' : emptyMessage}
          />
        </>
      ) : (
        <DividedRows>{options.map(renderOption)}</DividedRows>
      )}
    </Sheet>
  );
}

/** What the user is asked when a file reads in two ways. */
export const IMPORT_QUESTIONS = {
  dateOrder: {
    formatPrompt: (example) => `In dates such as ${example}, does the day or the month come first?`,
    options: [
      { value: 'dayFirst', label: 'Day first' },
      { value: 'monthFirst', label: 'Month first' },
    ],
  },
  decimalMark: {
    formatPrompt: (example) => `Quantities such as ${example} can be read in two ways. Which is the decimal mark?`,
    options: [
      { value: '.', label: 'Point: 1,234.5' },
      { value: ',', label: 'Comma: 1.234,5' },
    ],
  },
};

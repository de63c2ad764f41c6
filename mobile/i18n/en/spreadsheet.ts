import { rowProblemMessages, sheetRefusalMessages } from '@warraq/domain/spreadsheet';

export const spreadsheet = {
  title: 'Menu spreadsheet',
  subtitle: 'Add or change many products at once',

  sample: {
    label: 'An example file, with the columns Name, Section and Price',
    notes: { name: 'Physics notes', section: 'Study notes' },
    notebook: { name: 'A4 notebook', section: 'Notebooks' },
    pen: { name: 'Blue pen', section: 'Pens' },
  },
  export: {
    title: 'Start from your menu',
    message: 'One Excel file holds all your products.',
    action: 'Export the menu',
    fileName: 'Warraq menu.xlsx',
  },
  template: {
    title: 'Start from the template',
    message: 'An empty Excel file, with its headings ready.',
    action: 'Get the template',
    fileName: 'Warraq template.xlsx',
  },
  exporting: 'Preparing the file',
  edit: {
    title: 'Fill it in',
    message: 'One product a row, in Excel or Google Sheets.',
    action: 'What goes in each column',
  },
  import: {
    title: 'Bring it back here',
    message: 'As .xlsx or CSV. You see the changes before they are saved, and nothing is deleted.',
  },
  editsWaiting: {
    title: 'Some menu edits are still on this phone',
    message: 'You can export and import as soon as they have been sent.',
  },

  guide: {
    subtitle: 'In any order. A missing column changes nothing.',
    required: 'Needed for a new product',
    name: 'As customers see it.',
    section: 'A section that you don’t have yet is made for you.',
    price: 'In dinars, in multiples of 250.',
    type: 'Book, Study notes, Stationery or Other. A new product with no type is Other.',
    stage: 'Primary, Intermediate, Preparatory or University. Books and study notes need one.',
    grade: 'A number from 1 to 6.',
    branch: 'Scientific or Literary, for the preparatory stage.',
    description: 'An empty cell removes the description.',
    soldOut: 'Yes or No. An empty cell is No.',
    hidden: 'Yes hides the product from customers. An empty cell is No.',
    id: 'Leave it as exported, and empty for a new product. With it, a row can rename its product.',
    exportCode: 'Leave it as exported. With it, only the cells that you change are imported.',
  },

  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  putAway: 'Put this file away',
  cannotPick: 'This file could not be opened. Save it on the phone, then choose it again.',
  sending: 'Sending the file',
  checking: 'Checking the rows',
  saving: 'Saving the products',
  apply: 'Apply the changes',

  refused: 'This file cannot be imported',
  notChecked: 'The file could not be checked',
  tooLarge: 'A file is at most %{megabytes} MB. Remove its pictures and other sheets.',
  refusals: sheetRefusalMessages,

  preview: 'Nothing is saved yet',
  added: 'New',
  updated: 'Changed',
  unchanged: 'Unchanged',
  row: 'Row %{row}',
  emptyCell: '(empty)',
  change: '%{column}: from %{from} to %{to}',
  notListed: { one: 'And 1 more', other: 'And %{formattedCount} more' },
  newSections: { one: '1 new section', other: '%{formattedCount} new sections' },
  ignoredHeadings: 'These columns are not imported',
  nothingToDo: {
    title: 'Nothing to change',
    message: 'Your menu already has everything in this file.',
  },
  noRows: {
    title: 'This file has no products',
    message: 'Write one product a row under the headings, then choose it again.',
  },
  problemCount: { one: '1 problem to fix', other: '%{formattedCount} problems to fix' },
  fixProblems: 'Correct the file, then choose it again. Until then, none of it is saved.',
  problems: rowProblemMessages,

  done: {
    title: 'Your menu is up to date',
    message: 'You can now add photos to your products from the menu.',
    action: 'Open the menu',
  },
};

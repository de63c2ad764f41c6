import {
  leftOutMessages,
  rowProblemMessages,
  sheetRefusalMessages,
} from '@warraq/domain/spreadsheet';

export const spreadsheet = {
  title: 'Menu spreadsheet',
  subtitle: 'Add or change many products at once',

  sample: {
    label: 'An example file, with the columns Name, Section and Price',
    notes: { name: 'Physics', section: 'Notes' },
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
    message:
      'Or bring a supplier’s price list. You see the changes before they are saved, and nothing is deleted.',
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
    type: 'Book, Study notes, Stationery or Other. With no type, a new product is Other, or Book if it has a stage.',
    stage: 'Primary, Intermediate, Preparatory or University. Books and study notes need one.',
    grade: 'A number from 1 to 6, or words such as 6th scientific.',
    branch: 'Scientific or Literary, for the preparatory stage.',
    subject: 'Such as Physics or Arabic, for books and study notes.',
    author: 'Tells two products of the same name apart.',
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

  encoding: {
    title: 'How was this file saved?',
    message: 'Its text is not UTF-8. Choose one, then check the words in the preview.',
    'windows-1256': 'Saved by Arabic Excel',
    'utf-16le': 'Unicode text',
    check: 'Do the words look wrong?',
    tryOther: 'Try “%{encoding}”',
  },

  columns: {
    title: 'Match the columns',
    ignored: 'Not imported: %{headings}',
    unnamed: 'Column %{number}',
    skip: 'Skip',
    question: 'What does this column hold?',
    missing: 'Choose the column that holds: %{column}',
    repeated: 'Only one column can hold: %{column}',
    sectionQuestion: 'No column names the section. Use:',
    titles: 'Its titles',
    sheets: 'Sheet names',
    oneSection: 'One section',
    sectionName: 'Section for this file’s products',
    stageQuestion: 'Some rows name no stage. Which is it?',
    leftOut: {
      one: '1 row is not a product and is left out',
      other: '%{formattedCount} rows are not products and are left out',
    },
    preview: {
      zero: 'Preview',
      one: 'Preview 1 product',
      other: 'Preview %{formattedCount} products',
    },
  },

  status: {
    preview: 'Nothing is saved yet',
    saving: 'Being saved',
    unconfirmed: 'Not confirmed yet',
    done: 'Saved',
  },
  counts: {
    added: 'New',
    updated: 'Changed',
    unchanged: 'Unchanged',
    leftOutCount: 'Left out',
    problemCount: 'Problems',
  },
  row: 'Row %{row}',
  emptyCell: '(empty)',
  change: '%{column}: from %{from} to %{to}',
  notListed: { one: 'And 1 more', other: 'And %{formattedCount} more' },
  newSections: { one: '1 new section', other: '%{formattedCount} new sections' },
  leftOut: leftOutMessages,
  offStep: {
    title: {
      one: '1 price is not a multiple of 250',
      other: '%{formattedCount} prices are not multiples of 250',
    },
    action: 'Round to the nearest 250',
    done: {
      one: '1 price is rounded to the nearest 250',
      other: '%{formattedCount} prices are rounded to the nearest 250',
    },
  },
  similar: {
    new: {
      title: {
        one: '1 row looks like one of your products',
        other: '%{formattedCount} rows look like your products',
      },
      action: 'Change what I have instead',
    },
    same: {
      title: {
        one: '1 row is taken to mean a similar product that you have',
        other: '%{formattedCount} rows are taken to mean similar products that you have',
      },
      action: 'Add as new instead',
    },
    product: 'Like “%{name}” in %{section}',
  },
  oldExport: {
    title: 'This is an old file, with no export codes',
    appliesAll: 'Every cell applies, even over newer edits. Check the changes, or export again.',
    keepsStock:
      'Every cell applies, but products edited since keep their Sold out and Hidden. Check the changes, or export again.',
  },
  nothingToDo: {
    title: 'Nothing to change',
    message:
      'No row adds or changes a product. In an export, only the cells that you change count.',
  },
  noRows: {
    title: 'This file has no products',
    message: 'Write one product a row under the headings, then choose it again.',
  },
  problemCount: { one: '1 problem to fix', other: '%{formattedCount} problems to fix' },
  fixProblems: 'Correct the file, then choose it again. Until then, none of it is saved.',
  problems: rowProblemMessages,

  unconfirmed: {
    title: 'We could not confirm the import',
    message: 'It may have been saved. We will tell you as soon as the connection is back.',
    action: 'Check now',
  },
  notSaved: 'The import did not go through, and nothing was saved. Try again.',
  done: {
    title: 'Your menu is up to date',
    message: 'You can now add photos to your products from the menu.',
    action: 'Open the menu',
  },
};

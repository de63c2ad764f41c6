export const printing = {
  title: 'Printing',
  pages: { one: '1 page', other: '%{formattedCount} pages' },
  copies: { one: '1 copy', other: '%{formattedCount} copies' },
  blackAndWhite: 'B/W',
  colour: 'Colour',
  bound: 'Binding',

  download: 'Download',
  downloadFile: 'Download %{name}',
  downloading: 'Downloading the file',
  print: 'Print',
  printFile: 'Print %{name}',
  fileGone: 'This file is no longer kept. Ask the customer to send it again.',
  cannotOpen: 'This phone could not open the file. Try again.',
};

export const barcode = {
  option: { title: 'Barcode', hint: 'Packaged foods' },
  camera: {
    title: 'Scan barcode',
    subtitle: 'Works offline',
    hint: "Hold the barcode inside the frame.\nMove back if it's blurry.",
  },
  input: {
    open: 'Type the code',
    label: 'Barcode number',
    hint: 'Include the small digits at each end.',
    submit: 'Find product',
    problems: {
      notDigits: 'A barcode has only digits.',
      length: 'A barcode has 8, 12, 13 or 14 digits. Include the small ones at each end.',
      checkDigit: "The check digit at the end doesn't match the others. Look for a typo.",
    },
  },
  product: {
    per100: 'Per 100 {{unit}}',
    inAmount: 'In {{amount}} {{unit}}',
    liquidNote: 'Your diary counts 1 ml as 1 g.',
    credit: 'Data from Open Food Facts, under the Open Database License.',
    ownFood: 'Your own values, from My foods.',
    edit: 'Edit values',
  },
  newProduct: {
    title: 'New product',
    message: 'This barcode is new. Add it just once.',
  },
  label: {
    open: 'Scan the nutrition label',
    openHint: 'A photo fills in the numbers',
    cost: 'Free, up to {{limit}} labels a day',
    title: 'Nutrition label',
    hint: "Fit the whole table in the frame.\nMove back if it's blurry.",
    progressTitle: 'Reading the label',
    progressMessage: 'Copying the calories and macros.\nYou can check them next.',
    filled: 'Filled in from the label. Check the numbers before you save.',
    offline: 'Reading a label needs a connection. You can still type its numbers.',
    typeValues: 'Type the numbers',
    failed: "Couldn't read this label",
    errors: {
      no_label: 'Get close to the nutrition table, hold it flat and avoid glare.',
      no_energy: "The calories aren't visible in this photo. Fit the whole table in the frame.",
      impossible_values: "The numbers we read don't add up. A sharper photo may help.",
    },
  },
};

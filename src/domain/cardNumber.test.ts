import { maskCardNumbers } from './cardNumber';

test.each([
  ['joined to a name', 'VILLAGE CHEMIS4012888888881881', 'VILLAGE CHEMIS****1881'],
  [
    'joined to a name that ends in a digit',
    'FUEL STOP 24/74012888888881881',
    'FUEL STOP 24/7****1881',
  ],
  ['in a sentence', 'Card 5555555555554444 was charged.', 'Card ****4444 was charged.'],
  ['in groups of four', 'CARD 4012 8888 8888 1881 PAARL', 'CARD ****1881 PAARL'],
  ['of 15 digits', 'AMEX 378282246310005', 'AMEX ****0005'],
  [
    'in a fixed-width card row, whatever its checksum',
    'BAKERY        4000000000009876',
    'BAKERY        ****9876',
  ],
])('masks a card number %s', (_, text, expectedText) => {
  expect(maskCardNumbers(text)).toBe(expectedText);
});

test.each([
  ['a 16-digit reference without the checksum', 'POLICY 4012888888881882'],
  ['a 16-digit reference without a card prefix', 'POLICY 9012888888881880'],
  ['a longer reference that contains a card number', 'LOAN 77401288888888188100'],
  ['a contract number with a collection date', 'KAROO LIFE    4123456780260131'],
  ['an identity number', 'ID 8001015009087'],
  ['a card number that is already masked', 'SHOP 400000*1111  02 MAR'],
])('leaves %s unchanged', (_, text) => {
  expect(maskCardNumbers(text)).toBe(text);
});

import { createFieldSchemas } from '../fieldSchemas';

const fields = createFieldSchemas('2027-04-12', error => error.code);
const RANGE = { min: 5, max: 80 };

function getErrorCode(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe('a number', () => {
  it.each(['12.5', '12,5', '１２．５', '12。5', '１２，５', ' 12.5 ', '12.50'])(
    'reads "%s" as 12.5',
    input => {
      expect(fields.decimal(RANGE).parse(input)).toBe(12.5);
    },
  );

  it.each([
    ['12abc', 'notNumber'],
    ['1e1', 'notNumber'],
    ['1.2.3', 'notNumber'],
    ['1,200', 'ambiguousNumber'],
    ['4', 'outOfRange'],
    ['81', 'outOfRange'],
    ['-10', 'outOfRange'],
    ['12.5', 'notInteger'],
    [' ', 'required'],
  ])('refuses "%s" as an integer with %s', (input, expectedCode) => {
    expect(getErrorCode(fields.integer(RANGE), input)).toBe(expectedCode);
  });

  it('accepts both bounds', () => {
    expect(
      ['5', '80'].map(input => fields.integer(RANGE).parse(input)),
    ).toEqual([5, 80]);
  });

  it('is null when it is optional and blank', () => {
    expect(fields.optionalInteger(RANGE).parse(' ')).toBeNull();
  });
});

describe('a text', () => {
  it('is trimmed, also of ideographic spaces', () => {
    expect(fields.requiredText(40).parse('\u3000绿萝 \n')).toBe('绿萝');
  });

  it('loses NUL characters', () => {
    expect(fields.text(40).parse('a\0b')).toBe('ab');
  });

  it('is measured in code points', () => {
    expect(getErrorCode(fields.text(40), '🌿'.repeat(40))).toBeUndefined();
    expect(getErrorCode(fields.text(40), '🌿'.repeat(41))).toBe('tooLong');
  });
});

describe('a past date', () => {
  it('can be today', () => {
    expect(fields.pastDate().parse('2027-04-12')).toBe('2027-04-12');
  });

  it('cannot be tomorrow', () => {
    expect(getErrorCode(fields.pastDate(), '2027-04-13')).toBe('futureDate');
  });
});

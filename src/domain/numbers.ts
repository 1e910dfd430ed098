export type NumberError = 'empty' | 'negative' | 'tooManyDecimals' | 'notNumeric';

export type ParseResult<Value, ErrorCode> =
  { value: Value; error: null } | { value: null; error: ErrorCode };

/** Larger than accumulated floating-point error, and smaller than any difference a user can type. */
const ROUNDING_EPSILON = 1e-9;

const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3}(\.\d{0,2})?|\.\d{3}(,\d{0,2})?)$/;
const LONG_DECIMAL_PATTERN = /^\d*[.,]\d{3,}$/;
const NEGATIVE_PATTERN = /^[-−][\d.,]+$/;

/** Rounds halves up, including a half that floating-point error left at 14.499999999999998. */
export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale + ROUNDING_EPSILON) / scale;
}

/**
 * Parses a typed non-negative number. "," or "." before at most two digits is a decimal mark.
 * With allowsGrouping, either one before exactly three digits is a thousands separator.
 */
export function parseNumber(
  typedText: string,
  { allowsGrouping }: { allowsGrouping: boolean },
): ParseResult<number, NumberError> {
  const text = typedText.trim();
  if (text === '') return { value: null, error: 'empty' };

  const isGrouped = allowsGrouping && GROUPED_PATTERN.test(text);
  const ungroupedText = isGrouped ? text.replace(/[.,]/, '') : text;
  if (DECIMAL_PATTERN.test(ungroupedText)) {
    return { value: Number(ungroupedText.replace(',', '.')), error: null };
  }
  if (LONG_DECIMAL_PATTERN.test(text)) return { value: null, error: 'tooManyDecimals' };
  if (NEGATIVE_PATTERN.test(text)) return { value: null, error: 'negative' };
  return { value: null, error: 'notNumeric' };
}

// Lists of whole numbers as text that JSON need not escape. Each character carries five bits, lowest first, added to
// the code LAST if it ends its number, or to MORE if the number goes on.
const LAST = 40;
const MORE = 93;

export function writeNumbers(numbers) {
  let text = '';
  for (let rest of numbers) {
    for (; rest > 31; rest >>>= 5) text += String.fromCharCode(MORE + (rest & 31));
    text += String.fromCharCode(LAST + rest);
  }
  return text;
}

export function readNumbers(text) {
  const numbers = [];
  for (let at = 0, count = 0, { length } = text; at < length; count += 1) {
    let code = text.charCodeAt(at++);
    let value = 0;
    let shift = 0;
    for (; code >= MORE; code = text.charCodeAt(at++), shift += 5) value |= (code - MORE) << shift;
    numbers[count] = value | ((code - LAST) << shift);
  }
  return numbers;
}

/** Each number as its difference from the one before, with the sign in the lowest bit. */
export const writeSteps = (numbers) =>
  writeNumbers(
    numbers.map((number, index) => {
      const step = number - (index ? numbers[index - 1] : 0);
      return step < 0 ? -2 * step - 1 : 2 * step;
    }),
  );

export function readSteps(text) {
  const numbers = readNumbers(text);
  for (let index = 0, value = 0; index < numbers.length; index += 1) {
    const step = numbers[index];
    numbers[index] = value += (step >>> 1) ^ -(step & 1);
  }
  return numbers;
}

/** The first index below `count` at which `isReached` holds, given that it holds from there on; or `count`. */
export function firstWhere(count, isReached) {
  let low = 0;
  for (let high = count; low < high;) {
    const middle = (low + high) >> 1;
    if (isReached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

// Papa Parse's default pattern does not match a cell that contains a line break.
export const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Removes the apostrophe that an export puts before a cell such as "+Anima". */
export const unescapeFormula = (cell) => {
  const isEscaped = cell.startsWith("'") && FORMULA_PREFIX.test(cell.slice(1));
  return isEscaped ? cell.slice(1) : cell;
};

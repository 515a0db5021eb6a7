/** Props that take a view and all inside it away from screen readers and, in a browser, from the keyboard. */
export const outOfReach = (isOut = true) => ({ 'aria-hidden': isOut, inert: isOut });

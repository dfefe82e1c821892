// A browser handles its own gestures, and the library would add 200 KB to the first load.
export { Fragment as GestureRoot } from 'react';

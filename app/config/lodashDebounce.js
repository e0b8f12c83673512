// Stands in for all of lodash in the dropdown library, which takes only this from it.
export { default as debounce } from 'lodash/debounce';

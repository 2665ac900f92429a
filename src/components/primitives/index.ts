export { Box, Press, Words } from './primitives';

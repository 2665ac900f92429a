export default 'DateTimePicker';

export default {
  name: 'Timer',
};

// Paper's Babel plugin doesn't list the themes, and importing one would bundle all of Paper.
const paper = require('react-native-paper/lib/mappings.json');

const theme = (name) => ({ path: 'lib/module/styles/themes/index', name });

module.exports = {
  ...paper,
  mappings: {
    ...paper.mappings,
    MD3DarkTheme: theme('MD3DarkTheme'),
    MD3LightTheme: theme('MD3LightTheme'),
  },
};

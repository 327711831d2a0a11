const {light} = require('./src/theme/colors.json');

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables, so one class serves light and dark.
    colors: Object.fromEntries(
      Object.keys(light).map(role => [role, `var(--color-${role})`]),
    ),
    fontSize: {
      xs: ['12px', '16px'],
      subtitle: ['13px', '18px'],
      sm: ['14px', '20px'],
      base: ['16px', '22px'],
      lg: ['18px', '24px'],
      xl: ['24px', '32px'],
      balance: ['32px', '42px'],
      // A line height misaligns the text of a single-line input on iOS.
      input: '16px',
      'input-lg': '32px',
      'input-xl': '44px',
    },
    extend: {borderRadius: {card: '10px'}},
  },
};

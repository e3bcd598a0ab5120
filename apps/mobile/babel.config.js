module.exports = {
  presets: ['babel-preset-expo'],
  // The generated drizzle migrations import their .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};

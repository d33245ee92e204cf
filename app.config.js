// BASE_PATH is the sub-path that a web build will be served under, such as /chords.
module.exports = ({ config }) => ({
  ...config,
  experiments: { baseUrl: process.env.BASE_PATH?.replace(/\/$/, '') },
});

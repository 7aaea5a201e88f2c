module.exports = {
  dependencies: {
    // An iPhone cannot list Wi-Fi networks, so the library has no work there.
    'react-native-wifi-reborn': { platforms: { ios: null } },
  },
};

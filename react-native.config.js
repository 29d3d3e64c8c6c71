module.exports = {
  dependencies: {
    // The build phase of version 26.4 fails the iOS build unless ios/GoogleService-Info.plist exists, and prebuild
    // never writes the file to that path. docs/release.md has the command that uploads the symbols instead.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};

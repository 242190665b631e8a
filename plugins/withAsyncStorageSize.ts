import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Sets the size limit of AsyncStorage's Android database, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ maxSizeMb: number }> = (config, { maxSizeMb }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(maxSizeMb),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;

// @rnmapbox/maps 10.3.5 builds for Android on React Native 0.88 only with these settings. From 10.3.6 it needs neither.
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, CodeGenerator, withGradleProperties, withProjectBuildGradle } from 'expo/config-plugins';

const NULLABILITY_WARNING_SCRIPT = `project(':rnmapbox_maps') {
  tasks.withType(org.jetbrains.kotlin.gradle.tasks.KotlinCompile).configureEach {
    compilerOptions.freeCompilerArgs.add('-Xnullability-annotations=@javax.annotation:warn')
  }
}`;

/** The library names `proguard-android.txt`, which Android Gradle Plugin 9 rejects by default (rnmapbox/maps#4281). */
function withLegacyProguardFile(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (propertiesConfig) => {
    propertiesConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      propertiesConfig.modResults,
      'android.r8.proguardAndroidTxt.disallowed',
      'false',
    );
    return propertiesConfig;
  });
}

/** The library dereferences a bitmap that Fresco 3.7 annotates as nullable, a compile error (rnmapbox/maps#4297). */
function withNullabilityWarning(config: ExpoConfig): ExpoConfig {
  return withProjectBuildGradle(config, (gradleConfig) => {
    gradleConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'mapbox-nullability-warning',
      src: gradleConfig.modResults.contents,
      newSrc: NULLABILITY_WARNING_SCRIPT,
      anchor: /apply plugin: "expo-root-project"/,
      offset: 0,
      comment: '//',
    }).contents;
    return gradleConfig;
  });
}

export default function withMapboxBuildSettings(config: ExpoConfig): ExpoConfig {
  return withNullabilityWarning(withLegacyProguardFile(config));
}

// Each setting is a Gradle property or an environment variable. Without NOTES_KEYSTORE, a release keeps the debug key.
def optionalSetting = { String name -> project.findProperty(name) ?: System.getenv(name) }
def requiredSetting = { String name ->
  def value = optionalSetting(name)
  if (!value) throw new GradleException("NOTES_KEYSTORE is set, so ${name} must be set too.")
  return value.toString()
}

if (optionalSetting('NOTES_KEYSTORE')) {
  def ownKey = android.signingConfigs.maybeCreate('release')
  ownKey.storeFile = project.file(requiredSetting('NOTES_KEYSTORE'))
  ownKey.storePassword = requiredSetting('NOTES_KEYSTORE_PASSWORD')
  ownKey.keyAlias = requiredSetting('NOTES_KEY_ALIAS')
  ownKey.keyPassword = optionalSetting('NOTES_KEY_PASSWORD') ?: ownKey.storePassword
  android.buildTypes.getByName('release').signingConfig = ownKey
}

const { withAndroidManifest } = require('expo/config-plugins');

const named = (name) => [{ $: { 'android:name': name } }];

/** Without this query, `canOpenURL('tel:…')` is false on Android 11 and later. */
module.exports = (config) =>
  withAndroidManifest(config, (modified) => {
    const { manifest } = modified.modResults;
    const [queries] = (manifest.queries ??= [{}]);
    const others = (queries.intent ?? []).filter(
      (intent) => intent.data?.[0].$['android:scheme'] !== 'tel',
    );
    queries.intent = [
      ...others,
      {
        action: named('android.intent.action.VIEW'),
        data: [{ $: { 'android:scheme': 'tel' } }],
      },
    ];
    return modified;
  });

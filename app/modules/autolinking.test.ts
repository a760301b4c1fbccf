import path from 'node:path';

import { runAutolinking } from './autolinking.fixture';

function resolveModules(platform: 'apple' | 'android'): Record<string, unknown> {
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  return Object.fromEntries(modules.map((module) => [module.packageName, module]));
}

const appleModules = resolveModules('apple');
const androidModules = resolveModules('android');

test.each([
  ['store-billing', 'StoreBilling', 'StoreBillingModule'],
  ['system-uptime', 'SystemUptime', 'SystemUptimeModule'],
])('autolinking resolves the pod and the Swift class of %s', (name, podName, className) => {
  expect(appleModules[name]).toMatchObject({
    pods: [{ podName, podspecDir: path.join(__dirname, name, 'ios') }],
    modules: [{ class: className }],
  });
});

test.each([
  ['health-privacy-link', 'app.sorrel.healthprivacylink.HealthPrivacyLinkModule'],
  ['store-billing', 'app.sorrel.storebilling.StoreBillingModule'],
  ['system-uptime', 'app.sorrel.systemuptime.SystemUptimeModule'],
])('autolinking resolves the Gradle project and the Kotlin class of %s', (name, classifier) => {
  expect(androidModules[name]).toMatchObject({
    projects: [{ sourceDir: path.join(__dirname, name, 'android'), modules: [{ classifier }] }],
  });
});
